const withoutMlKitTelemetry = require('./withoutMlKitTelemetry');

function buildManifest(service) {
  return {
    manifest: { $: {}, application: [{ $: { 'android:name': '.MainApplication' }, service }] },
  };
}

async function applyPlugin(modResults) {
  const config = withoutMlKitTelemetry({});
  return (await config.mods.android.manifest({ ...config, modResults, modRequest: {} })).modResults;
}

const getApplication = ({ manifest }) => manifest.application[0];

test('marks the three transport components for removal', async () => {
  const { service, receiver } = getApplication(await applyPlugin(buildManifest()));

  const removedNames = [...service, ...receiver]
    .filter(({ $ }) => $['tools:node'] === 'remove')
    .map(({ $ }) => $['android:name'].split('.').pop());
  expect(removedNames).toEqual([
    'TransportBackendDiscovery',
    'JobInfoSchedulerService',
    'AlarmManagerSchedulerBroadcastReceiver',
  ]);
});

test('keeps the services of other plugins', async () => {
  const otherService = { $: { 'android:name': '.OtherService' } };

  const manifest = await applyPlugin(buildManifest([otherService]));

  expect(getApplication(manifest).service).toContainEqual(otherService);
});

test('adds no duplicate when prebuild runs twice', async () => {
  const manifest = await applyPlugin(await applyPlugin(buildManifest()));

  expect(getApplication(manifest).service).toHaveLength(2);
});
