import { randomUUID } from 'expo-crypto';

import { PREVIEW_OPTIONS } from './previewOptions';
import { createPreviewSettings } from './previewSettings';
import { installScenario } from './scenarios/installScenario';
import { createPreviewBilling } from './services/billing';
import { createPreviewCaptureCamera, createPreviewRecognizer } from './services/capture';
import { createPreviewCloudStore } from './services/cloud';
import {
  createPreviewCameraPermission,
  createPreviewDatabase,
  createPreviewLocalization,
  createPreviewNetwork,
  createPreviewPosture,
  createPreviewShareSheet,
} from './services/device';
import { createPreviewFileExchange } from './services/files';
import { createPreviewNfc, createPreviewPrinter } from './services/labels';
import { createPreviewPeekCamera } from './services/peek';
import { openPreviewPhotoStore } from './services/photoStore';
import {
  createPreviewAssistant,
  createPreviewSpeech,
  createPreviewSystemSearch,
} from './services/search';
import { createAppState } from '../app/services/appState';
import { createKeyValueStore } from '../app/services/keyValueStore';
import { version } from '../package.json';
import { createFakeHaptics, createFakeLinking } from '../test/fakes/basicFakes';

/** Each stand-in receives the panel's `settings` and the base services. */
export async function createPreviewServices() {
  const settings = createPreviewSettings(PREVIEW_OPTIONS);
  const baseServices = {
    appState: createAppState(),
    clock: { getTime: () => Date.now() },
    createId: randomUUID,
    database: createPreviewDatabase(settings),
    keyValueStore: createKeyValueStore(),
    linking: createFakeLinking({ initialUrl: settings.get('link') }),
    logger: { warn: console.info },
    network: createPreviewNetwork(settings),
    photoStore: await openPreviewPhotoStore(),
  };
  const context = { settings, ...baseServices };
  await installScenario(context);

  return {
    ...baseServices,
    appVersion: version,
    assistant: createPreviewAssistant(context),
    billing: createPreviewBilling(context),
    camera: {
      ...createPreviewCameraPermission(settings),
      PeekCamera: createPreviewPeekCamera(context),
      CaptureCamera: createPreviewCaptureCamera(context),
    },
    cloudStore: await createPreviewCloudStore(context),
    fileExchange: createPreviewFileExchange(context),
    haptics: createFakeHaptics(),
    localization: createPreviewLocalization(settings),
    nfc: createPreviewNfc(context),
    posture: createPreviewPosture(settings),
    printer: createPreviewPrinter(context),
    recognizer: createPreviewRecognizer(context),
    shareSheet: createPreviewShareSheet(),
    speech: createPreviewSpeech(context),
    splashScreen: { hide() {} },
    systemSearch: createPreviewSystemSearch(context),
  };
}
