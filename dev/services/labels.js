import { createError } from '../../app/utils/errors/createError';
import { createFakeNfc } from '../../test/fakes/createFakeNfc';

const TAG_STORAGE_KEY = 'previewTagUrl';

const ERROR_CODES_BY_OUTCOME = {
  locked: 'TAG_LOCKED',
  small: 'TAG_TOO_SMALL',
  lost: 'TAG_LOST',
  unformatted: 'TAG_UNSUPPORTED',
  timeout: 'NFC_TIMEOUT',
};

export const LABEL_OPTIONS = [
  {
    name: 'nfc',
    label: 'NFC',
    values: ['working', 'missing', 'off', ...Object.keys(ERROR_CODES_BY_OUTCOME)],
  },
  { name: 'tapTag', label: 'Tap the NFC tag' },
  { name: 'printer', label: 'Printer', values: ['working', 'failing'] },
];

/** There is one tag. Tapped outside a session, it opens its link, as it does on a phone. */
export function createPreviewNfc({ settings, linking }) {
  const nfc = createFakeNfc();
  const tag = {
    get url() {
      return localStorage.getItem(TAG_STORAGE_KEY);
    },
    set url(url) {
      localStorage.setItem(TAG_STORAGE_KEY, url);
    },
  };

  function applySetting() {
    nfc.isEnabled = settings.get('nfc') !== 'off';
  }
  applySetting();
  settings.onChange('nfc', applySetting);

  settings.onChange('tapTag', () => {
    const errorCode = ERROR_CODES_BY_OUTCOME[settings.get('nfc')];
    if (!nfc.isWaiting()) linking.emitUrl(tag.url);
    else if (errorCode) nfc.failSession(errorCode);
    else nfc.presentTag(tag);
  });

  return {
    ...nfc,
    isSupported: async () => settings.get('nfc') !== 'missing',
    openSettings: async () => settings.set('nfc', 'working'),
  };
}

/** A page cannot render a PDF, so the file is the HTML, and the browser's dialog prints it. */
export function createPreviewPrinter({ settings }) {
  return {
    async createPdf({ html, fileName }) {
      if (settings.get('printer') === 'failing') {
        throw createError('PDF_FAILED', 'The preview option printer is failing');
      }
      const objectUrl = URL.createObjectURL(new Blob([html], { type: 'text/html' }));
      return `${objectUrl}#${fileName}.html`;
    },
    async printPdf(uri) {
      const frame = Object.assign(document.createElement('iframe'), { src: uri, hidden: true });
      frame.addEventListener('load', () => {
        frame.contentWindow.addEventListener('afterprint', () => frame.remove());
        frame.contentWindow.print();
      });
      document.body.append(frame);
    },
  };
}
