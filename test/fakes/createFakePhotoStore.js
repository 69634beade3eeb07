import { randomUUID } from 'node:crypto';

import { createError } from '../../app/utils/errors/createError';
import { createEmitter } from '../../app/utils/events/createEmitter';

/** A PhotoStore in memory. A photo imported or copied from a URI holds that URI as its bytes. */
export function createFakePhotoStore() {
  const bytesByFileRef = new Map();
  const changes = createEmitter();

  async function writeBytes(fileRef, bytes) {
    bytesByFileRef.set(fileRef, bytes);
    changes.emit();
  }

  async function readBytes(fileRef) {
    if (!bytesByFileRef.has(fileRef)) throw createError('PHOTO_MISSING', `No file ${fileRef}`);
    return bytesByFileRef.get(fileRef);
  }

  const copyPhoto = (fileRef, sourceUri) =>
    writeBytes(fileRef, new TextEncoder().encode(sourceUri));
  const getFileUri = (directory, fileRef) =>
    bytesByFileRef.has(fileRef) ? `file:///${directory}/${fileRef}` : null;

  return {
    async importPhoto(sourceUri) {
      const fileRef = `${randomUUID()}.jpg`;
      await copyPhoto(fileRef, sourceUri);
      return fileRef;
    },
    copyPhoto,
    writeBytes,
    readBytes,
    readReducedBytes: readBytes,
    getUri: (fileRef) => getFileUri('photos', fileRef),
    getThumbnailUri: (fileRef) => getFileUri('thumbnails', fileRef),
    getByteCount: (fileRef) => bytesByFileRef.get(fileRef)?.length ?? 0,
    listFileRefs: () => Array.from(bytesByFileRef.keys()),
    async removePhoto(fileRef) {
      bytesByFileRef.delete(fileRef);
      changes.emit();
    },
    onChange: changes.subscribe,
  };
}
