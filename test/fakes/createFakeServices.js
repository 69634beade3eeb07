import { randomUUID } from 'node:crypto';

import {
  createFakeAppState,
  createFakeCameraPermission,
  createFakeClock,
  createFakeHaptics,
  createFakeKeyValueStore,
  createFakeLinking,
  createFakeLogger,
  createFakeNetwork,
  createFakePosture,
  createFakeShareSheet,
} from './basicFakes';
import { createFakeAssistant } from './createFakeAssistant';
import { createFakeBilling } from './createFakeBilling';
import { createFakeCaptureCamera } from './createFakeCaptureCamera';
import { createFakeCloudStore } from './createFakeCloudStore';
import { createFakeDatabase } from './createFakeDatabase';
import { createFakeFileExchange } from './createFakeFileExchange';
import { createFakeNfc } from './createFakeNfc';
import { createFakePeekCamera } from './createFakePeekCamera';
import { createFakePhotoStore } from './createFakePhotoStore';
import { createFakePrinter } from './createFakePrinter';
import { createFakeRecognizer } from './createFakeRecognizer';
import { createFakeSpeech } from './createFakeSpeech';
import { createFakeSystemSearch } from './createFakeSystemSearch';

/** One test device: signed out of the cloud, not unlocked, with the camera permitted. */
export function createFakeServices({ languageTag = 'en-US', ...overrides } = {}) {
  const [languageCode, regionCode] = languageTag.split('-');
  const baseServices = {
    appState: createFakeAppState(),
    clock: createFakeClock(),
    createId: randomUUID,
    keyValueStore: createFakeKeyValueStore(),
    logger: createFakeLogger(),
    network: createFakeNetwork(),
    photoStore: createFakePhotoStore(),
    ...overrides,
  };

  return {
    appVersion: '1.0.0',
    assistant: createFakeAssistant(),
    billing: createFakeBilling(),
    camera: {
      ...createFakeCameraPermission(),
      ...createFakePeekCamera(),
      ...createFakeCaptureCamera(),
    },
    cloudStore: createFakeCloudStore(baseServices),
    database: createFakeDatabase(),
    fileExchange: createFakeFileExchange(),
    haptics: createFakeHaptics(),
    linking: createFakeLinking(),
    localization: { getLocales: () => [{ languageCode, languageTag, regionCode }] },
    nfc: createFakeNfc(),
    posture: createFakePosture(),
    printer: createFakePrinter(),
    recognizer: createFakeRecognizer(),
    shareSheet: createFakeShareSheet(),
    speech: createFakeSpeech(),
    splashScreen: { hide() {} },
    systemSearch: createFakeSystemSearch(),
    ...baseServices,
  };
}
