const { ios: englishPermissionTexts } = require('./app/locales/native/en.json');
const { version } = require('./package.json');

const BACKGROUND_COLOR = '#000000';
const APPLICATION_ID = 'app.lidless';

// docs/releasing.md describes these build settings.
const linkHost = process.env.LIDLESS_LINK_HOST || undefined;
const isPrivateCloudComputeEnabled = process.env.LIDLESS_PRIVATE_CLOUD_COMPUTE === '1';

function declareApiUse(category, reasons) {
  return {
    NSPrivacyAccessedAPIType: `NSPrivacyAccessedAPICategory${category}`,
    NSPrivacyAccessedAPITypeReasons: reasons,
  };
}

module.exports = {
  name: 'Lidless',
  slug: 'lidless',
  version,
  scheme: 'lidless',
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'dark',
  backgroundColor: BACKGROUND_COLOR,
  icon: './assets/icon.png',
  locales: { en: './app/locales/native/en.json', es: './app/locales/native/es.json' },
  ios: {
    bundleIdentifier: APPLICATION_ID,
    supportsTablet: true,
    config: { usesNonExemptEncryption: false },
    infoPlist: {
      CFBundleAllowMixedLocalizations: true,
      // Never requested. react-native-share links the API, so App Store Connect requires the text.
      NSPhotoLibraryUsageDescription: englishPermissionTexts.NSPhotoLibraryUsageDescription,
    },
    // React Native and the Expo modules call these APIs.
    privacyManifests: {
      NSPrivacyTracking: false,
      NSPrivacyTrackingDomains: [],
      NSPrivacyCollectedDataTypes: [],
      NSPrivacyAccessedAPITypes: [
        declareApiUse('UserDefaults', ['CA92.1']),
        declareApiUse('FileTimestamp', ['C617.1', '3B52.1']),
        declareApiUse('DiskSpace', ['E174.1']),
        declareApiUse('SystemBootTime', ['35F9.1']),
      ],
    },
  },
  android: {
    package: APPLICATION_ID,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/monochrome-icon.png',
      backgroundColor: BACKGROUND_COLOR,
    },
    // Expo's template and libraries request these, and the app uses none of them.
    blockedPermissions: [
      'android.permission.ACCESS_WIFI_STATE',
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.SYSTEM_ALERT_WINDOW',
      'android.permission.WRITE_EXTERNAL_STORAGE',
    ],
  },
  experiments: { inlineModules: { watchedDirectories: ['modules/ios-app-target'] } },
  extra: { linkHost },
  plugins: [
    // Info.plist mods run in reverse order, so these three must keep this order.
    './plugins/withCloudKit',
    [
      'expo-build-properties',
      { ios: { enableSceneSupport: true }, android: { minSdkVersion: 26 } },
    ],
    './plugins/withoutSceneManifest',

    [
      'expo-splash-screen',
      { image: './assets/splash-icon.png', imageWidth: 180, backgroundColor: BACKGROUND_COLOR },
    ],
    ['expo-localization', { supportedLocales: ['en', 'es'] }],
    [
      'expo-camera',
      {
        cameraPermission: englishPermissionTexts.NSCameraUsageDescription,
        microphonePermission: englishPermissionTexts.NSMicrophoneUsageDescription,
        barcodeScannerEnabled: false,
      },
    ],
    [
      'expo-speech-recognition',
      {
        microphonePermission: englishPermissionTexts.NSMicrophoneUsageDescription,
        speechRecognitionPermission: englishPermissionTexts.NSSpeechRecognitionUsageDescription,
      },
    ],
    [
      'react-native-nfc-manager',
      {
        nfcPermission: englishPermissionTexts.NFCReaderUsageDescription,
        includeNdefEntitlement: false,
      },
    ],
    'expo-iap',
    './plugins/withoutMlKitTelemetry',
    ['./plugins/withItemRecognition', { isPrivateCloudComputeEnabled }],
    ['./plugins/withBinLinks', { linkHost }],
    './plugins/withSystemSearch',
    './plugins/withAndroidBackupRules',
  ],
};
