import { createError } from '../../app/utils/errors/createError';

/**
 * A session waits until `presentTag(tag)` or `failSession(code)` is called. A tag is `{ url }`,
 * and a write changes it in place.
 */
export function createFakeNfc({ isSupported = true, hasSystemSheet = false } = {}) {
  let session = null;

  function failSession(code) {
    session.reject(createError(code, `The fake NFC session failed with ${code}`));
    session = null;
  }

  function waitForTag({ signal }) {
    if (!nfc.isEnabled) return Promise.reject(createError('NFC_OFF', 'isEnabled is false'));
    signal.addEventListener('abort', () => {
      if (session?.signal === signal) failSession('NFC_CANCELLED');
    });
    return new Promise((resolve, reject) => {
      session = { signal, resolve, reject };
    });
  }

  const nfc = {
    hasSystemSheet,
    isEnabled: true,
    settingsOpenCount: 0,
    isSupported: async () => isSupported,
    async openSettings() {
      nfc.settingsOpenCount += 1;
    },
    readUrl: async (options) => (await waitForTag(options)).url,
    async writeUrl(url, options) {
      const tag = await waitForTag(options);
      tag.url = url;
    },
    isWaiting: () => session !== null,
    presentTag(tag) {
      session.resolve(tag);
      session = null;
    },
    failSession,
  };
  return nfc;
}
