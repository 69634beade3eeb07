import { createFakeAssistant } from '../../test/fakes/createFakeAssistant';
import { createFakeSpeech } from '../../test/fakes/createFakeSpeech';
import { createFakeSystemSearch } from '../../test/fakes/createFakeSystemSearch';

export const SEARCH_OPTIONS = [
  {
    name: 'voice',
    label: 'Voice search',
    values: [
      'question',
      'keepsListening',
      'silence',
      'failure',
      'denied',
      'needsDownload',
      'unsupported',
    ],
  },
];

const LOCALES = ['en-US', 'es-ES'];
// The sample inventory is in English, so the Spanish question names an item that both share.
const QUESTION_BY_LOCALE = {
  'en-US': 'Where are my snow boots?',
  'es-ES': '¿Dónde está la piñata?',
};
const FIRST_WORD_DELAY_MS = 1200;
const WORD_INTERVAL_MS = 300;

/** Speaks one question word by word, or fails as the panel's Voice search option says. */
export function createPreviewSpeech({ settings }) {
  const speech = createFakeSpeech();
  const getOutcome = () => settings.get('voice');

  function listSteps(locale) {
    if (getOutcome() === 'silence') return [speech.stop];
    if (getOutcome() === 'failure') return [() => speech.failWith('SPEECH_FAILED')];
    const words = QUESTION_BY_LOCALE[locale].split(' ');
    const steps = words.map(
      (_, index) => () => speech.emitTranscript(words.slice(0, index + 1).join(' ')),
    );
    return getOutcome() === 'keepsListening' ? steps : [...steps, speech.stop];
  }

  return {
    ...speech,
    listLocales: async () => ({
      installedLocales: ['needsDownload', 'unsupported'].includes(getOutcome()) ? [] : LOCALES,
      downloadableLocales: getOutcome() === 'needsDownload' ? LOCALES : [],
    }),
    downloadModel: async () => settings.set('voice', 'question'),
    requestPermission: async () => getOutcome() !== 'denied',
    listen(options) {
      const timers = listSteps(options.locale).map((step, index) =>
        setTimeout(step, FIRST_WORD_DELAY_MS + index * WORD_INTERVAL_MS),
      );
      return speech.listen(options).finally(() => timers.forEach(clearTimeout));
    },
  };
}

export function createPreviewAssistant() {
  return createFakeAssistant();
}

export function createPreviewSystemSearch() {
  return createFakeSystemSearch();
}
