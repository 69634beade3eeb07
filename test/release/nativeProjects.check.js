// Checks the output of `expo prebuild` with no build setting. .ci/run produces it and runs this file.
const plist = require('@expo/plist').default;
const { AndroidConfig } = require('expo/config-plugins');
const assert = require('node:assert/strict');
const { readFileSync } = require('node:fs');
const path = require('node:path');
const { describe, test } = require('node:test');

const { PROJECT_DIRECTORY } = require('../support/listLocalModules');

const readFile = (relativePath) => readFileSync(path.join(PROJECT_DIRECTORY, relativePath), 'utf8');
const readPlist = (fileName) => plist.parse(readFile(`ios/Lidless/${fileName}`));

describe('the iOS project', () => {
  const infoPlist = readPlist('Info.plist');
  // expo-dev-client adds the local network key, and removes it from release builds.
  const usageKeys = Object.keys(infoPlist).filter(
    (key) => key.endsWith('UsageDescription') && key !== 'NSLocalNetworkUsageDescription',
  );

  test('has only the entitlements for iCloud, push and NFC', () => {
    assert.deepEqual(Object.keys(readPlist('Lidless.entitlements')).sort(), [
      'aps-environment',
      'com.apple.developer.icloud-container-identifiers',
      'com.apple.developer.icloud-extended-share-access',
      'com.apple.developer.icloud-services',
      'com.apple.developer.nfc.readersession.formats',
    ]);
  });

  test('leaves out the NDEF entitlement, which App Store Connect rejects', () => {
    assert.deepEqual(
      readPlist('Lidless.entitlements')['com.apple.developer.nfc.readersession.formats'],
      ['TAG'],
    );
  });

  test('describes only the APIs that the app links', () => {
    assert.deepEqual([...usageKeys].sort(), [
      'NFCReaderUsageDescription',
      'NSCameraUsageDescription',
      'NSMicrophoneUsageDescription',
      'NSPhotoLibraryUsageDescription',
      'NSSpeechRecognitionUsageDescription',
    ]);
  });

  test('translates every usage description into Spanish', () => {
    const spanishStrings = readFile('ios/Lidless/Supporting/es.lproj/InfoPlist.strings');
    const isTranslated = (key) =>
      spanishStrings.includes(key) && !spanishStrings.includes(infoPlist[key]);
    assert.deepEqual(
      usageKeys.filter((key) => !isTranslated(key)),
      [],
    );
  });

  test('starts in the scene delegate that accepts invitations', () => {
    const [scene] =
      infoPlist.UIApplicationSceneManifest.UISceneConfigurations
        .UIWindowSceneSessionRoleApplication;
    assert.equal(scene.UISceneDelegateClassName, 'AppSceneDelegate');
  });

  test('compiles modules/ios-app-target into the app target', () => {
    assert.match(readFile('ios/Lidless.xcodeproj/project.pbxproj'), /modules\/ios-app-target/);
  });

  test('declares no tracking and no collected data', () => {
    const { NSPrivacyTracking, NSPrivacyCollectedDataTypes } = readPlist('PrivacyInfo.xcprivacy');
    assert.deepEqual([NSPrivacyTracking, NSPrivacyCollectedDataTypes], [false, []]);
  });

  test('builds expo-camera without its barcode scanner', () => {
    const properties = JSON.parse(readFile('ios/Podfile.properties.json'));
    assert.equal(properties['expo.camera.barcode-scanner-enabled'], 'false');
  });
});

describe('the Android project', () => {
  const manifestPath = path.join(PROJECT_DIRECTORY, 'android/app/src/main/AndroidManifest.xml');
  const readManifest = async () =>
    (await AndroidConfig.Manifest.readAndroidManifestAsync(manifestPath)).manifest;
  const isRemoved = ({ $ }) => $['tools:node'] === 'remove';
  const getShortName = ({ $ }) => $['android:name'].split('.').at(-1);

  test('requests only the permissions that the app uses', async () => {
    const permissions = (await readManifest())['uses-permission'].filter(
      (entry) => !isRemoved(entry),
    );
    assert.deepEqual(permissions.map(getShortName).sort(), [
      'BILLING',
      'CAMERA',
      'INTERNET',
      'NFC',
      'RECORD_AUDIO',
      'VIBRATE',
    ]);
  });

  test('removes the components that upload ML Kit usage reports', async () => {
    const [{ service, receiver }] = (await readManifest()).application;
    assert.deepEqual([...service, ...receiver].filter(isRemoved).map(getShortName).sort(), [
      'AlarmManagerSchedulerBroadcastReceiver',
      'JobInfoSchedulerService',
      'TransportBackendDiscovery',
    ]);
  });

  test('opens for NFC tags', async () => {
    assert.match(JSON.stringify(await readManifest()), /android\.nfc\.action\.NDEF_DISCOVERED/);
  });

  test('has the minSdkVersion that the Prompt API needs', () => {
    assert.match(readFile('android/gradle.properties'), /^android\.minSdkVersion=26$/m);
  });
});
