const withItemRecognition = require('./withItemRecognition');

const ENTITLEMENT = 'com.apple.developer.private-cloud-compute';

async function runMod({ platform, modName, modResults, options }) {
  const config = withItemRecognition({ name: 'Lidless', slug: 'lidless' }, options);
  return (await config.mods[platform][modName]({ ...config, modResults, modRequest: {} }))
    .modResults;
}

const runIosMod = (modName, isPrivateCloudComputeEnabled, modResults = {}) =>
  runMod({ platform: 'ios', modName, modResults, options: { isPrivateCloudComputeEnabled } });

test('sets the flag and the entitlement together', async () => {
  expect(await runIosMod('infoPlist', true)).toEqual({ LidlessPrivateCloudComputeEnabled: true });
  expect(await runIosMod('entitlements', true)).toEqual({ [ENTITLEMENT]: true });
});

test('clears the flag and the entitlement together', async () => {
  expect(await runIosMod('infoPlist', false)).toEqual({ LidlessPrivateCloudComputeEnabled: false });
  expect(await runIosMod('entitlements', false, { [ENTITLEMENT]: true })).toEqual({});
});

test('pins the Kotlin standard library once, however often it runs', async () => {
  const runGradleMod = (modResults) =>
    runMod({ platform: 'android', modName: 'projectBuildGradle', modResults });

  const { contents } = await runGradleMod(await runGradleMod({ contents: '' }));

  expect(contents.match(/resolutionStrategy\.force/g)).toHaveLength(1);
});
