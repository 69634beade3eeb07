import { randomUUID } from 'expo-crypto';

import { createError } from '../../app/utils/errors/createError';
import { createEmitter } from '../../app/utils/events/createEmitter';

const CACHE_NAME = 'photos';
const JPEG_TYPE = 'image/jpeg';

async function encodeJpeg(sourceUri) {
  const image = Object.assign(new Image(), { src: sourceUri });
  await image.decode();
  const canvas = Object.assign(document.createElement('canvas'), {
    width: image.width,
    height: image.height,
  });
  canvas.getContext('2d').drawImage(image, 0, 0);
  return (await fetch(canvas.toDataURL(JPEG_TYPE, 0.85))).blob();
}

/** A PhotoStore in the browser's Cache Storage. One image serves every size. */
export async function openPreviewPhotoStore() {
  const cache = await caches.open(CACHE_NAME);
  const changes = createEmitter();
  const filesByRef = new Map();
  const addFile = (fileRef, blob) =>
    filesByRef.set(fileRef, { blob, uri: URL.createObjectURL(blob) });

  for (const request of await cache.keys()) {
    addFile(request.url.split('/').at(-1), await (await cache.match(request)).blob());
  }

  async function writeBlob(fileRef, blob) {
    await cache.put(`/${fileRef}`, new Response(blob));
    addFile(fileRef, blob);
    changes.emit();
  }

  async function readBytes(fileRef) {
    if (!filesByRef.has(fileRef)) throw createError('PHOTO_MISSING', `No file ${fileRef}`);
    return new Uint8Array(await filesByRef.get(fileRef).blob.arrayBuffer());
  }

  const getUri = (fileRef) => filesByRef.get(fileRef)?.uri ?? null;

  return {
    async importPhoto(sourceUri) {
      const fileRef = `${randomUUID()}.jpg`;
      await writeBlob(fileRef, await encodeJpeg(sourceUri));
      return fileRef;
    },
    copyPhoto: async (fileRef, sourceUri) =>
      writeBlob(fileRef, await (await fetch(sourceUri)).blob()),
    writeBytes: (fileRef, bytes) => writeBlob(fileRef, new Blob([bytes], { type: JPEG_TYPE })),
    readBytes,
    readReducedBytes: readBytes,
    getUri,
    getThumbnailUri: getUri,
    getByteCount: (fileRef) => filesByRef.get(fileRef)?.blob.size ?? 0,
    listFileRefs: () => Array.from(filesByRef.keys()),
    async removePhoto(fileRef) {
      await cache.delete(`/${fileRef}`);
      filesByRef.delete(fileRef);
      changes.emit();
    },
    onChange: changes.subscribe,
  };
}
