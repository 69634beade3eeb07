const { withBuildProperties } = require('expo-build-properties');

const withCloudKit = require('./withCloudKit');
const withoutSceneManifest = require('./withoutSceneManifest');

function createConfig() {
  const _internal = { projectRoot: process.cwd() };
  return { name: 'Lidless', slug: 'lidless', ios: { bundleIdentifier: 'app.example' }, _internal };
}

/** Applies the three plugins in the order of app.config.js. */
function applyPlugins() {
  const options = { ios: { enableSceneSupport: true } };
  return withoutSceneManifest(withBuildProperties(withCloudKit(createConfig()), options));
}

async function runMod(config, modName, modResults = {}) {
  const modRequest = { platform: 'ios', modName };
  return (await config.mods.ios[modName]({ ...config, modResults, modRequest })).modResults;
}

test("names the container after the app's bundle identifier", async () => {
  const entitlements = await runMod(applyPlugins(), 'entitlements');
  expect(entitlements['com.apple.developer.icloud-container-identifiers']).toEqual([
    'iCloud.app.example',
  ]);
});

test('names the scene delegate that receives invitations', async () => {
  const { UISceneConfigurations } = (await runMod(applyPlugins(), 'infoPlist'))
    .UIApplicationSceneManifest;
  expect(UISceneConfigurations.UIWindowSceneSessionRoleApplication).toMatchObject([
    { UISceneDelegateClassName: 'AppSceneDelegate' },
  ]);
});

test('keeps the other background modes', async () => {
  const plist = await runMod(applyPlugins(), 'infoPlist', { UIBackgroundModes: ['audio'] });
  expect(plist.UIBackgroundModes).toEqual(['audio', 'remote-notification']);
});

test('gives the same Info.plist on a second prebuild', async () => {
  const plist = await runMod(applyPlugins(), 'infoPlist');
  expect(await runMod(applyPlugins(), 'infoPlist', JSON.parse(JSON.stringify(plist)))).toEqual(
    plist,
  );
});

test('throws without scene support', async () => {
  await expect(runMod(withCloudKit(createConfig()), 'infoPlist')).rejects.toThrow(
    'enableSceneSupport',
  );
});
