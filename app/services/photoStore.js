/**
 * Photo files on this device. A `fileRef` is `<uuid>.jpg`, relative because the app's directory
 * moves between iOS updates. Failures have the code PHOTO_WRITE_FAILED or PHOTO_MISSING.
 *
 * @typedef {object} PhotoStore
 * @property {(sourceUri: string) => Promise<string>} importPhoto Stores an upright JPEG of at most
 *   2048 px without metadata, and its thumbnail. Resolves to a new fileRef.
 * @property {(fileRef: string, sourceUri: string) => Promise<void>} copyPhoto Stores a downloaded
 *   file unchanged, and makes its thumbnail.
 * @property {(fileRef: string, bytes: Uint8Array) => Promise<void>} writeBytes The same, from bytes.
 * @property {(fileRef: string) => Promise<Uint8Array>} readBytes
 * @property {(fileRef: string) => Promise<Uint8Array>} readReducedBytes A JPEG of at most 800 px.
 * @property {(fileRef: string) => string|null} getUri Null when the file is not on this device.
 * @property {(fileRef: string) => string|null} getThumbnailUri
 * @property {(fileRef: string) => number} getByteCount Of the photo and thumbnail; 0 when missing.
 * @property {() => string[]} listFileRefs
 * @property {(fileRef: string) => Promise<void>} removePhoto Idempotent.
 * @property {(listener: () => void) => () => void} onChange
 */
export function createPhotoStore() {
  return {};
}
