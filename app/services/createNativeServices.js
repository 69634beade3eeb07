import Constants from 'expo-constants';
import { randomUUID } from 'expo-crypto';
import { getLocales } from 'expo-localization';

import { createAppState } from './appState';
import { createAssistant } from './assistant';
import { createBilling } from './billing';
import { createCameraPermission } from './cameraPermission';
import CaptureCamera from './CaptureCamera';
import { createCloudStore } from './cloudStore';
import { createDatabase } from './database';
import { createFileExchange } from './fileExchange';
import { createHaptics } from './haptics';
import { createKeyValueStore } from './keyValueStore';
import { createLinking } from './linking';
import { createNetwork } from './network';
import { createNfc } from './nfc';
import PeekCamera from './PeekCamera';
import { createPhotoStore } from './photoStore';
import { createPosture } from './posture';
import { createPrinter } from './printer';
import { createRecognizer } from './recognizer';
import { createShareSheet } from './shareSheet';
import { createSpeech } from './speech';
import { createSplashScreen } from './splashScreen';
import { createSystemSearch } from './systemSearch';

/** Returns everything that App needs from the phone. Each file here documents its service. */
export function createNativeServices() {
  const baseServices = {
    appState: createAppState(),
    clock: { getTime: () => Date.now() },
    createId: randomUUID,
    keyValueStore: createKeyValueStore(),
    logger: console,
    network: createNetwork(),
    photoStore: createPhotoStore(),
  };

  return {
    ...baseServices,
    appVersion: Constants.expoConfig.version,
    assistant: createAssistant(),
    billing: createBilling(baseServices),
    camera: { ...createCameraPermission(), PeekCamera, CaptureCamera },
    cloudStore: createCloudStore(baseServices),
    database: createDatabase(),
    fileExchange: createFileExchange(),
    haptics: createHaptics(),
    linking: createLinking(),
    localization: { getLocales },
    nfc: createNfc(),
    posture: createPosture(),
    printer: createPrinter(),
    recognizer: createRecognizer(),
    shareSheet: createShareSheet(),
    speech: createSpeech(baseServices),
    splashScreen: createSplashScreen(),
    systemSearch: createSystemSearch(),
  };
}
