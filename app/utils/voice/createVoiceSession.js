import { pickSpeechLocale } from './pickSpeechLocale';
import { createError } from '../errors/createError';

/** Resolves to the on-device locale for the app's language, or throws the reason there is none. */
async function requireSpeechLocale(speech, appLocale) {
  const { installedLocales, downloadableLocales } = await speech.listLocales();
  const locale = pickSpeechLocale(installedLocales, appLocale);
  if (locale) return locale;

  const message = `No on-device speech model is installed for ${appLocale.languageTag}`;
  const downloadableLocale = pickSpeechLocale(downloadableLocales, appLocale);
  if (!downloadableLocale) throw createError('SPEECH_UNSUPPORTED', message);
  throw createError('SPEECH_MODEL_MISSING', message, { locale: downloadableLocale });
}

/**
 * One spoken question. `run()` resolves to its transcript, or to null after `cancel()`, and rejects
 * with a speech error code. `onTranscript` is first called with '' when listening begins.
 */
export function createVoiceSession({ speech, appLocale, hints, onTranscript }) {
  let isCancelled = false;
  let isListening = false;
  let transcript = '';

  function handleTranscript(text) {
    transcript = text;
    if (!isCancelled) onTranscript(text);
  }

  async function listen() {
    const locale = await requireSpeechLocale(speech, appLocale);
    if (isCancelled) return;
    if (!(await speech.requestPermission())) {
      throw createError('MICROPHONE_DENIED', 'The microphone permission is not granted');
    }
    if (isCancelled) return;

    isListening = true;
    handleTranscript('');
    try {
      await speech.listen({ locale, hints, onTranscript: handleTranscript });
    } finally {
      isListening = false;
    }
    if (transcript.trim() === '') throw createError('NO_SPEECH', 'The transcript is empty');
  }

  return {
    async run() {
      try {
        await listen();
      } catch (error) {
        // Words heard before a failure still make a search.
        if (!isCancelled && transcript.trim() === '') throw error;
      }
      return isCancelled ? null : transcript;
    },
    cancel() {
      isCancelled = true;
      if (isListening) speech.abort();
    },
  };
}
