import { createError } from '../../app/utils/errors/createError';

/** A Speech service whose caller plays the speaker, with `emitTranscript`, `stop` and `failWith`. */
export function createFakeSpeech({
  installedLocales = ['en-US', 'es-ES'],
  downloadableLocales = [],
  isPermitted = true,
} = {}) {
  let session = null;

  function endSession(settle) {
    if (session) settle(session);
    session = null;
  }

  const speech = {
    listenedLocales: [],
    downloadedLocales: [],
    isListening: () => session !== null,
    emitTranscript: (text) => session?.onTranscript(text),
    failWith: (code) =>
      endSession(({ reject }) => reject(createError(code, `Fake speech error ${code}`))),

    listLocales: async () => ({ installedLocales, downloadableLocales }),
    downloadModel: async (locale) => void speech.downloadedLocales.push(locale),
    requestPermission: async () => isPermitted,
    listen: ({ locale, onTranscript }) =>
      new Promise((resolve, reject) => {
        speech.listenedLocales.push(locale);
        session = { onTranscript, resolve, reject };
      }),
    stop: () => endSession(({ resolve }) => resolve()),
    abort: () => endSession(({ resolve }) => resolve()),
  };
  return speech;
}
