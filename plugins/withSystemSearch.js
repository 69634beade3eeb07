const {
  AndroidConfig,
  withAndroidManifest,
  withDangerousMod,
  withXcodeProject,
  XML,
} = require('expo/config-plugins');
const fs = require('node:fs/promises');
const path = require('node:path');

const STRINGS_BY_LANGUAGE = {
  en: require('../app/locales/system/en.json'),
  es: require('../app/locales/system/es.json'),
};
const SECTION_BY_STRINGS_FILE = {
  'AppShortcuts.strings': 'siriPhrases',
  'Assistant.strings': 'siriTexts',
};
const SUPPORTING_GROUP_NAME = 'Supporting';
const VALUES_DIRECTORY_BY_LANGUAGE = { en: 'values', es: 'values-b+es' };
const SHORTCUTS_METADATA_NAME = 'android.app.shortcuts';

/** The Find shortcut and the App Action. app/utils/search/findLinks.js parses their links. */
function buildShortcutsXml(packageName) {
  return `<?xml version="1.0" encoding="utf-8"?>
<shortcuts xmlns:android="http://schemas.android.com/apk/res/android">
  <shortcut
    android:shortcutId="find"
    android:icon="@mipmap/ic_launcher"
    android:shortcutShortLabel="@string/find_shortcut_short"
    android:shortcutLongLabel="@string/find_shortcut_long">
    <intent
      android:action="android.intent.action.VIEW"
      android:data="lidless://find"
      android:targetPackage="${packageName}"
      android:targetClass="${packageName}.MainActivity" />
  </shortcut>
  <capability android:name="actions.intent.GET_THING">
    <intent android:action="android.intent.action.VIEW">
      <url-template android:value="lidless://find{?q}" />
      <parameter android:name="thing.name" android:key="q" />
    </intent>
  </capability>
</shortcuts>
`;
}

async function writeAndroidResources(config) {
  const resourceDirectory = path.join(config.modRequest.platformProjectRoot, 'app/src/main/res');
  await fs.mkdir(path.join(resourceDirectory, 'xml'), { recursive: true });
  await fs.writeFile(
    path.join(resourceDirectory, 'xml/shortcuts.xml'),
    buildShortcutsXml(config.android.package),
  );

  for (const [language, { androidStrings }] of Object.entries(STRINGS_BY_LANGUAGE)) {
    const string = Object.entries(androidStrings).map(([name, value]) =>
      AndroidConfig.Resources.buildResourceItem({ name, value }),
    );
    await XML.writeXMLAsync({
      path: path.join(
        resourceDirectory,
        VALUES_DIRECTORY_BY_LANGUAGE[language],
        'shortcut_strings.xml',
      ),
      xml: { resources: { string } },
    });
  }
  return config;
}

function referenceShortcuts(config) {
  const activity = AndroidConfig.Manifest.getMainActivityOrThrow(config.modResults);
  const otherMetadata = (activity['meta-data'] ?? []).filter(
    ({ $ }) => $['android:name'] !== SHORTCUTS_METADATA_NAME,
  );
  activity['meta-data'] = [
    ...otherMetadata,
    { $: { 'android:name': SHORTCUTS_METADATA_NAME, 'android:resource': '@xml/shortcuts' } },
  ];
  return config;
}

function formatStringsFile(strings) {
  return Object.entries(strings)
    .map(([key, value]) => `${JSON.stringify(key)} = ${JSON.stringify(value)};\n`)
    .join('');
}

/**
 * Xcode trains Siri on the phrases only when the target has exactly one AppShortcuts.strings
 * resource. A variant group is one resource; Expo's writeStringsFile adds one for each language.
 */
function addVariantGroup(project, fileName) {
  if (project.findPBXVariantGroupKey({ name: fileName })) return;

  const groupKey = project.pbxCreateVariantGroup(fileName);
  project.addToPbxGroup(groupKey, project.findPBXGroupKey({ name: SUPPORTING_GROUP_NAME }));
  for (const language of Object.keys(STRINGS_BY_LANGUAGE)) {
    project.addKnownRegion(language);
    const { fileRef } = project.addFile(`${language}.lproj/${fileName}`, groupKey);
    project.pbxFileReferenceSection()[fileRef].name = language;
  }

  const buildFile = {
    uuid: project.generateUuid(),
    fileRef: groupKey,
    basename: fileName,
    group: 'Resources',
  };
  project.addToPbxBuildFileSection(buildFile);
  project.addToPbxResourcesBuildPhase(buildFile);
}

async function writeSiriStrings(config) {
  const { platformProjectRoot, projectName } = config.modRequest;
  const supportingDirectory = path.join(platformProjectRoot, projectName, SUPPORTING_GROUP_NAME);
  for (const [fileName, section] of Object.entries(SECTION_BY_STRINGS_FILE)) {
    for (const [language, strings] of Object.entries(STRINGS_BY_LANGUAGE)) {
      const languageDirectory = path.join(supportingDirectory, `${language}.lproj`);
      await fs.mkdir(languageDirectory, { recursive: true });
      await fs.writeFile(
        path.join(languageDirectory, fileName),
        formatStringsFile(strings[section]),
      );
    }
    addVariantGroup(config.modResults, fileName);
  }
  return config;
}

/** Adds Siri's translations on iOS, and the Find shortcut and App Action on Android. */
module.exports = function withSystemSearch(config) {
  const configWithResources = withDangerousMod(config, ['android', writeAndroidResources]);
  return withXcodeProject(
    withAndroidManifest(configWithResources, referenceShortcuts),
    writeSiriStrings,
  );
};
