/** @jest-environment node */
const withBinLinks = require('./withBinLinks');

const LINK_HOST = 'bins.example.com';
const NDEF_ACTION = 'android.nfc.action.NDEF_DISCOVERED';

const applyPlugin = (linkHost) => withBinLinks({ name: 'Lidless', slug: 'lidless' }, { linkHost });

async function runMod(mod, modResults) {
  return (await mod({ modResults, modRequest: {} })).modResults;
}

async function getIntentFilters(linkHost, existingFilters = []) {
  const activity = { $: { 'android:name': '.MainActivity' }, 'intent-filter': existingFilters };
  const manifest = { manifest: { application: [{ activity: [activity] }] } };
  await runMod(applyPlugin(linkHost).mods.android.manifest, manifest);
  return activity['intent-filter'];
}

function describeFilter({ action, data: [{ $ }] }) {
  const url = `${$['android:scheme']}://${$['android:host']}${$['android:path'] ?? ''}`;
  return [action[0].$['android:name'], url];
}

test('accepts only scheme tags on Android without linkHost', async () => {
  const filters = await getIntentFilters(undefined);
  expect(filters.map(describeFilter)).toEqual([[NDEF_ACTION, 'lidless://bin']]);
});

test('accepts tags of both forms and app links on Android with linkHost', async () => {
  const filters = await getIntentFilters(LINK_HOST);
  expect(filters.map(describeFilter)).toEqual([
    [NDEF_ACTION, 'lidless://bin'],
    [NDEF_ACTION, 'https://bins.example.com/bin'],
    ['android.intent.action.VIEW', 'https://bins.example.com/bin'],
  ]);
});

test('asks Android to verify the app link', async () => {
  const filters = await getIntentFilters(LINK_HOST);
  expect(filters.at(-1).$).toEqual({ 'android:autoVerify': 'true' });
});

test('adds no second set of filters when prebuild runs again', async () => {
  const filters = await getIntentFilters(LINK_HOST);
  expect(await getIntentFilters(LINK_HOST, filters)).toEqual(filters);
});

test('adds the associated domain on iOS with linkHost', async () => {
  const entitlements = await runMod(applyPlugin(LINK_HOST).mods.ios.entitlements, {});
  expect(entitlements).toEqual({
    'com.apple.developer.associated-domains': ['applinks:bins.example.com'],
  });
});

test('adds no iOS entitlement without linkHost', () => {
  expect(applyPlugin(undefined).mods.ios).toBeUndefined();
});

test.each(['https://bins.example.com', 'bins.example.com/tags', 'localhost', 'Bins.Example.com'])(
  'rejects the linkHost %j',
  (linkHost) => {
    expect(() => applyPlugin(linkHost)).toThrow('is not a lowercase host name');
  },
);
