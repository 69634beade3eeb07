import { randomUUID } from 'expo-crypto';
import { Directory, File, Paths } from 'expo-file-system';
import once from 'lodash/once';

import { encodeJpeg } from './photoEncoder';
import { createError } from '../utils/errors/createError';
import { createEmitter } from '../utils/events/createEmitter';
import { isFileRef } from '../utils/records/isValidRecord';

const MAX_PHOTO_SIZE_PX = 2048;
const MAX_REDUCED_SIZE_PX = 800;
const MAX_THUMBNAIL_SIZE_PX = 512;

function deleteIfPresent(file) {
  if (file.exists) file.delete();
}

/** Lists the directory once, on first use, so that `getUri` never touches the disk after that. */
function openPhotoDirectory(...pathSegments) {
  const directory = new Directory(Paths.document, ...pathSegments);
  const getUrisByFileRef = once(() => {
    const files = directory.exists ? directory.list().filter(({ name }) => isFileRef(name)) : [];
    return new Map(files.map(({ name, uri }) => [name, uri]));
  });
  const getUri = (fileRef) => getUrisByFileRef().get(fileRef) ?? null;

  return {
    getUri,
    listFileRefs: () => Array.from(getUrisByFileRef().keys()),
    getByteCount: (fileRef) => (getUri(fileRef) ? new File(directory, fileRef).size : 0),
    /** A move is atomic, so a force quit never leaves half a photo. */
    async moveFileIn(fileRef, sourceUri) {
      directory.create({ intermediates: true, idempotent: true });
      const destination = new File(directory, fileRef);
      await new File(sourceUri).move(destination, { overwrite: true });
      getUrisByFileRef().set(fileRef, destination.uri);
    },
    removeFile(fileRef) {
      if (!getUri(fileRef)) return;
      deleteIfPresent(new File(directory, fileRef));
      getUrisByFileRef().delete(fileRef);
    },
  };
}

/**
 * Photo files on this device. A `fileRef` is `<uuid>.jpg`, relative because the app's directory
 * moves between iOS updates. Failures have the code PHOTO_WRITE_FAILED or PHOTO_MISSING.
 *
 * @typedef {object} PhotoStore
 * @property {(sourceUri: string) => Promise<string>} importPhoto Stores an upright JPEG of at most
 *   2048 px without metadata, and its thumbnail, and deletes the source file. Resolves to a new
 *   fileRef.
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
  const photos = openPhotoDirectory('photos');
  const thumbnails = openPhotoDirectory('photos', 'thumbnails');
  const changes = createEmitter();

  /** `stagePhoto()` resolves to a File in the cache directory, which becomes the photo. */
  async function storePhoto(fileRef, stagePhoto) {
    const stagedFiles = [];
    try {
      if (!isFileRef(fileRef)) throw new Error('fileRef is not <uuid>.jpg');
      const photo = await stagePhoto();
      stagedFiles.push(photo);
      const thumbnail = await encodeJpeg(photo.uri, MAX_THUMBNAIL_SIZE_PX);
      stagedFiles.push(thumbnail);
      await photos.moveFileIn(fileRef, photo.uri);
      await thumbnails.moveFileIn(fileRef, thumbnail.uri);
    } catch (cause) {
      stagedFiles.forEach(deleteIfPresent);
      const message = `Storing fileRef ${fileRef} failed: ${cause.message}`;
      throw createError('PHOTO_WRITE_FAILED', message, { cause });
    }
    changes.emit();
  }

  const createStagingFile = () => new File(Paths.cache, `${randomUUID()}.jpg`);

  function requireFile(fileRef) {
    const file = photos.getUri(fileRef) && new File(photos.getUri(fileRef));
    if (!file?.exists) throw createError('PHOTO_MISSING', `No file has fileRef ${fileRef}`);
    return file;
  }

  return {
    async importPhoto(sourceUri) {
      const fileRef = `${randomUUID()}.jpg`;
      try {
        await storePhoto(fileRef, () => encodeJpeg(sourceUri, MAX_PHOTO_SIZE_PX));
      } finally {
        deleteIfPresent(new File(sourceUri));
      }
      return fileRef;
    },
    copyPhoto: (fileRef, sourceUri) =>
      storePhoto(fileRef, async () => {
        const file = createStagingFile();
        await new File(sourceUri).copy(file);
        return file;
      }),
    writeBytes: (fileRef, bytes) =>
      storePhoto(fileRef, async () => {
        const file = createStagingFile();
        file.create();
        file.write(bytes);
        return file;
      }),
    readBytes: async (fileRef) => requireFile(fileRef).bytes(),
    async readReducedBytes(fileRef) {
      const file = await encodeJpeg(requireFile(fileRef).uri, MAX_REDUCED_SIZE_PX);
      try {
        return await file.bytes();
      } finally {
        file.delete();
      }
    },
    getUri: photos.getUri,
    // A force quit between the two moves leaves a photo without its thumbnail.
    getThumbnailUri: (fileRef) => thumbnails.getUri(fileRef) ?? photos.getUri(fileRef),
    getByteCount: (fileRef) => photos.getByteCount(fileRef) + thumbnails.getByteCount(fileRef),
    listFileRefs: photos.listFileRefs,
    async removePhoto(fileRef) {
      thumbnails.removeFile(fileRef);
      photos.removeFile(fileRef);
      changes.emit();
    },
    onChange: changes.subscribe,
  };
}
