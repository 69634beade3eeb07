const {
  AndroidConfig,
  withAndroidManifest,
  withEntitlementsPlist,
} = require('expo/config-plugins');

const NDEF_ACTION = 'android.nfc.action.NDEF_DISCOVERED';
const VIEW_ACTION = 'android.intent.action.VIEW';
const ASSOCIATED_DOMAINS_KEY = 'com.apple.developer.associated-domains';
const HOST_PATTERN = /^([a-z0-9]([a-z0-9-]*[a-z0-9])?\.)+[a-z][a-z0-9-]*[a-z0-9]$/;

// These match the two forms in app/utils/links/binLinks.js.
const SCHEME_DATA = { 'android:scheme': 'lidless', 'android:host': 'bin' };
const getHttpsData = (linkHost) => ({
  'android:scheme': 'https',
  'android:host': linkHost,
  'android:path': '/bin',
});

const toNamedElement = (name) => ({ $: { 'android:name': name } });

function buildIntentFilter(action, categories, data) {
  return {
    action: [toNamedElement(action)],
    category: categories.map((category) => toNamedElement(`android.intent.category.${category}`)),
    data: [{ $: data }],
  };
}

function buildIntentFilters(linkHost) {
  const schemeFilter = buildIntentFilter(NDEF_ACTION, ['DEFAULT'], SCHEME_DATA);
  if (!linkHost) return [schemeFilter];

  // An https tag arrives as NDEF_DISCOVERED up to Android 15, and as an app link from Android 16.
  const httpsData = getHttpsData(linkHost);
  return [
    schemeFilter,
    buildIntentFilter(NDEF_ACTION, ['DEFAULT'], httpsData),
    {
      $: { 'android:autoVerify': 'true' },
      ...buildIntentFilter(VIEW_ACTION, ['DEFAULT', 'BROWSABLE'], httpsData),
    },
  ];
}

function isBinLinkFilter({ data = [] }) {
  return data.some(({ $ }) => $['android:host'] === 'bin' || $['android:path'] === '/bin');
}

/** Replaces the filters of an earlier prebuild, whose linkHost may have differed. */
function withIntentFilters(config, linkHost) {
  return withAndroidManifest(config, (modConfig) => {
    const activity = AndroidConfig.Manifest.getMainActivityOrThrow(modConfig.modResults);
    const otherFilters = (activity['intent-filter'] ?? []).filter(
      (filter) => !isBinLinkFilter(filter),
    );
    activity['intent-filter'] = [...otherFilters, ...buildIntentFilters(linkHost)];
    return modConfig;
  });
}

function withAssociatedDomain(config, linkHost) {
  return withEntitlementsPlist(config, (modConfig) => {
    const domains = modConfig.modResults[ASSOCIATED_DOMAINS_KEY] ?? [];
    modConfig.modResults[ASSOCIATED_DOMAINS_KEY] = [
      ...new Set([...domains, `applinks:${linkHost}`]),
    ];
    return modConfig;
  });
}

/** Lets an NFC tag open the app and, with `linkHost`, claims https://<linkHost>/bin. */
module.exports = function withBinLinks(config, { linkHost } = {}) {
  if (!linkHost) return withIntentFilters(config, null);
  if (!HOST_PATTERN.test(linkHost)) {
    throw new Error(`linkHost "${linkHost}" is not a lowercase host name such as bins.example.com`);
  }
  return withAssociatedDomain(withIntentFilters(config, linkHost), linkHost);
};
