/** The reason that the user can act on best comes first. */
const ERROR_CODES = [
  'RECOGNITION_DISABLED',
  'RECOGNITION_DOWNLOADING',
  'RECOGNITION_UNREACHABLE',
  'RECOGNITION_BUSY',
  'RECOGNITION_TIMEOUT',
  'RECOGNITION_INTERRUPTED',
  'RECOGNITION_REFUSED',
  'RECOGNITION_UNSUPPORTED',
  'RECOGNITION_FAILED',
];
const NO_MODEL_CODES = ['RECOGNITION_UNSUPPORTED', 'RECOGNITION_DISABLED'];

/** Whether `errorCode` describes the device, and not a problem with one photo. */
export function isModelMissing(errorCode) {
  return NO_MODEL_CODES.includes(errorCode);
}

/**
 * Returns why the draft's `photos` gave no items or only some, as `{ code, failedCount }`, or null
 * when there is nothing to tell yet. `code` is an error code above, or NOTHING_FOUND.
 */
export function getRecognitionNotice(photos) {
  const errorCodes = photos
    .filter(({ status }) => status === 'failed')
    .map((photo) => photo.errorCode);
  if (errorCodes.length > 0) {
    const code = ERROR_CODES.find((candidate) => errorCodes.includes(candidate));
    return { code: code ?? 'RECOGNITION_FAILED', failedCount: errorCodes.length };
  }
  const isEmpty = ({ status, items }) => status === 'recognized' && items.length === 0;
  return photos.length > 0 && photos.every(isEmpty)
    ? { code: 'NOTHING_FOUND', failedCount: 0 }
    : null;
}
