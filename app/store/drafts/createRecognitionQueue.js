import { createError } from '../../utils/errors/createError';

export const RECOGNITION_TIMEOUT_MS = 15000;

async function recognizeWithTimeout(recognizer, fileUri, locale) {
  let timer;
  const timeout = new Promise((resolve, reject) => {
    const message = `Recognition exceeded ${RECOGNITION_TIMEOUT_MS} ms`;
    timer = setTimeout(
      () => reject(createError('RECOGNITION_TIMEOUT', message)),
      RECOGNITION_TIMEOUT_MS,
    );
  });
  try {
    return await Promise.race([recognizer.recognize(fileUri, locale), timeout]);
  } finally {
    clearTimeout(timer);
  }
}

/**
 * Returns `enqueueRecognition(fileRef, locale, isStillNeeded)`. The device's model takes one
 * request at a time, so photos wait their turn, and each one's timeout starts with its own request.
 * The promise resolves to the DraftPhoto's `{ status, items, errorCode }`, or to null when
 * `isStillNeeded()` was false at its turn. It never rejects.
 */
export function createRecognitionQueue({ recognizer, photoStore, logger }) {
  let queue = Promise.resolve();

  async function recognizePhoto(fileRef, locale) {
    try {
      const { items } = await recognizeWithTimeout(recognizer, photoStore.getUri(fileRef), locale);
      return { status: 'recognized', items, errorCode: null };
    } catch (error) {
      logger.warn(`Recognition of ${fileRef} failed with code ${error.code}`, error);
      return { status: 'failed', items: [], errorCode: error.code ?? 'RECOGNITION_FAILED' };
    }
  }

  return function enqueueRecognition(fileRef, locale, isStillNeeded) {
    queue = queue.then(() => (isStillNeeded() ? recognizePhoto(fileRef, locale) : null));
    return queue;
  };
}
