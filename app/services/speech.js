import { ExpoSpeechRecognitionModule } from 'expo-speech-recognition';
import { Platform } from 'react-native';

import { listOnDeviceLocales } from '../../modules/speech-locales';
import { createError } from '../utils/errors/createError';
import { SUPPORTED_LANGUAGES } from '../utils/locale/resolveLocale';

/**
 * Speech recognition that never sends audio off the device.
 *
 * @typedef {object} Speech
 * @property {() => Promise<{installedLocales: string[], downloadableLocales: string[]}>} listLocales
 * @property {(locale: string) => Promise<void>} downloadModel For a downloadable locale.
 * @property {() => Promise<boolean>} requestPermission Whether the microphone may be used.
 * @property {(options: {locale: string, hints: string[], onTranscript: (text: string) => void})
 *   => Promise<void>} listen Resolves when the speaker pauses, or after `stop` or `abort`. Rejects
 *   with SPEECH_UNSUPPORTED, MICROPHONE_DENIED, NO_SPEECH or SPEECH_FAILED.
 * @property {() => void} stop Ends listening after a final transcript.
 * @property {() => void} abort Ends listening without one.
 */

const CODE_BY_NATIVE_ERROR = {
  'language-not-supported': 'SPEECH_UNSUPPORTED',
  'service-not-allowed': 'SPEECH_UNSUPPORTED',
  'not-allowed': 'MICROPHONE_DENIED',
  'no-speech': 'NO_SPEECH',
  'speech-timeout': 'NO_SPEECH',
};

/**
 * The library drops `requiresOnDeviceRecognition` for a locale without a model, so only locales
 * known to have one may reach `listen`. Its own list is reliable on Android alone, where it is
 * empty below Android 13.
 */
async function listLocales() {
  if (Platform.OS === 'ios') {
    return {
      installedLocales: await listOnDeviceLocales(SUPPORTED_LANGUAGES),
      downloadableLocales: [],
    };
  }
  const { locales, installedLocales } = await ExpoSpeechRecognitionModule.getSupportedLocales({});
  return { installedLocales, downloadableLocales: locales };
}

/** iOS keeps other apps' audio paused for as long as the recording session is active. */
function releaseAudioSession(logger) {
  if (Platform.OS !== 'ios') return;
  try {
    ExpoSpeechRecognitionModule.setAudioSessionActiveIOS(false, {
      notifyOthersOnDeactivation: true,
    });
  } catch (error) {
    logger.warn('Deactivating the audio session failed', error);
  }
}

function recognizeSpeech({ locale, hints, onTranscript }) {
  const subscriptions = [];
  const addListener = (eventName, listener) =>
    subscriptions.push(ExpoSpeechRecognitionModule.addListener(eventName, listener));

  return new Promise((resolve, reject) => {
    addListener('result', ({ results }) => {
      if (results[0]?.transcript) onTranscript(results[0].transcript);
    });
    // 'end' does not follow every error.
    addListener('error', ({ error, message }) => {
      if (error === 'aborted') return resolve();
      return reject(
        createError(CODE_BY_NATIVE_ERROR[error] ?? 'SPEECH_FAILED', `${error}: ${message}`),
      );
    });
    addListener('end', () => resolve());
    ExpoSpeechRecognitionModule.start({
      lang: locale,
      requiresOnDeviceRecognition: true,
      interimResults: true,
      maxAlternatives: 1,
      contextualStrings: hints,
      iosTaskHint: 'search',
    });
  }).finally(() => subscriptions.forEach((subscription) => subscription.remove()));
}

/** @returns {Speech} */
export function createSpeech({ logger }) {
  ExpoSpeechRecognitionModule.addListener('end', () => releaseAudioSession(logger));

  return {
    listLocales,
    async downloadModel(locale) {
      await ExpoSpeechRecognitionModule.androidTriggerOfflineModelDownload({ locale });
    },
    requestPermission: async () =>
      (await ExpoSpeechRecognitionModule.requestMicrophonePermissionsAsync()).granted,
    listen: recognizeSpeech,
    stop: () => ExpoSpeechRecognitionModule.stop(),
    abort: () => ExpoSpeechRecognitionModule.abort(),
  };
}
