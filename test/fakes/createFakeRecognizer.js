import { createError } from '../../app/utils/errors/createError';

/** Returns a valid RecognizedItem from its name, or from the fields that matter to a test. */
export function buildRecognizedItem(item) {
  const fields = typeof item === 'string' ? { name: item } : item;
  return { brand: null, quantity: 1, confidence: 0.9, ...fields };
}

/**
 * Answers each `recognize` call with the next queued outcome, and with no items after the last.
 * `readLabel` reads the text of the latest `setLabelText`.
 */
export function createFakeRecognizer() {
  const outcomes = [];
  const requests = [];
  const buildResponse = (items) => ({ items: items.map(buildRecognizedItem) });
  let labelText = '';

  return {
    requests,
    queueItems(items) {
      outcomes.push(() => buildResponse(items));
    },
    queueFailure(code) {
      outcomes.push(() => Promise.reject(createError(code, `Queued failure ${code}`)));
    },
    /** Queues a request that stays pending, and returns `resolveItems(items)`. */
    queuePending() {
      let resolveResponse;
      const response = new Promise((resolve) => {
        resolveResponse = resolve;
      });
      outcomes.push(() => response);
      return (items) => resolveResponse(buildResponse(items));
    },
    setLabelText(text) {
      labelText = text;
    },

    async recognize(fileUri, locale) {
      requests.push({ fileUri, locale });
      return outcomes.shift()?.() ?? { items: [] };
    },
    readLabel: async () => ({
      text: labelText,
      boundingBox: labelText ? { x: 400, y: 700, width: 700, height: 240 } : null,
    }),
  };
}
