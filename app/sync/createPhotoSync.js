import partition from 'lodash/partition';
import sortBy from 'lodash/sortBy';

import { DEVICE_ERROR_CODES } from './cloudStore';
import { getPhotoKey, markPhotos, trackPhotos, untrackPhotos } from './commands/photoCommands';
import { findZone, listTrackedPhotos } from './syncMetadata';
import { createError } from '../utils/errors/createError';

// Drive rewrites a whole pack per request, so large batches of neighbouring bins cost least. A small
// download batch lets a photo that a screen asks for go next.
const BATCH_SIZES_BY_METHOD = { uploadPhotos: 100, deletePhotos: 100, downloadPhotos: 20 };

// The file may be uploaded later by another device, and the row sync handles a change of role.
const IGNORED_ERROR_CODES = ['PHOTO_MISSING', 'READ_ONLY', 'ACCESS_REVOKED'];

/** Moves photo files between the device and the cloud, and removes those of erased photos. */
export function createPhotoSync({ store, photoStore, onUploadCountChange }) {
  const { reader } = store;
  const requestedKeys = new Set();

  const getRecord = ({ zoneId, id }) => reader.getRecord(zoneId, id);
  const canWrite = ({ zoneId }) => findZone(reader, zoneId).role !== 'viewer';

  /** Needs no cloud. An erased photo stays tracked while its cloud file is this device's to delete. */
  async function removeErasedFiles() {
    const { erasedPhotos, unusedFileRefs } = await store.run(trackPhotos);
    for (const fileRef of unusedFileRefs) {
      if (photoStore.getUri(fileRef)) await photoStore.removePhoto(fileRef);
    }
    const [keptPhotos, droppedPhotos] = partition(
      erasedPhotos,
      (photo) => getRecord(photo) && canWrite(photo),
    );
    await store.run(markPhotos, { photos: keptPhotos, isInCloud: false });
    await store.run(untrackPhotos, { photos: droppedPhotos });
  }

  /** Returns `[method, photos]` pairs, most urgent first: a screen is waiting for a request. */
  function planTransfers(cloudStore, isCandidate) {
    const fileRefs = new Set(photoStore.listFileRefs());
    const photos = listTrackedPhotos(reader).filter(
      (photo) => isCandidate(photo) && getRecord(photo)?.cloudVersion,
    );
    const [live, erased] = partition(photos, (photo) => getRecord(photo).fields.fileRef);
    const [present, absent] = partition(live, ({ fileRef }) => fileRefs.has(fileRef));
    const uploads = present.filter((photo) => !photo.isInCloud && canWrite(photo));
    onUploadCountChange(uploads.length);

    return [
      ['downloadPhotos', absent.filter((photo) => requestedKeys.has(getPhotoKey(photo)))],
      ['deletePhotos', erased.filter((photo) => !getRecord(photo).isPending && canWrite(photo))],
      ['uploadPhotos', sortBy(uploads, 'binId')],
      ['downloadPhotos', cloudStore.photoDownloadMode === 'eager' ? absent : []],
    ];
  }

  async function transferBatch(cloudStore, method, photos) {
    const results = await cloudStore[method]({
      zoneId: photos[0].zoneId,
      photos: photos.map(({ id, binId, fileRef }) => ({ id, binId, fileRef })),
    });
    if (method === 'deletePhotos') {
      await store.run(untrackPhotos, { photos });
      return;
    }
    const succeededIds = results.filter(({ code }) => code === null).map(({ id }) => id);
    const succeeded = photos.filter(({ id }) => succeededIds.includes(id));
    await store.run(markPhotos, { photos: succeeded, isInCloud: true });

    const failure = results.find(({ code }) => code && !IGNORED_ERROR_CODES.includes(code));
    if (failure) throw createError(failure.code, `${method} failed for photo ${failure.id}`);
  }

  /** Tries each photo of `zoneIds` once. Rejects with the first failure, which has a `zoneId`. */
  async function transferPhotos(cloudStore, zoneIds) {
    const attemptedKeys = new Set();
    const fullZoneIds = new Set();
    const isCandidate = (photo) =>
      zoneIds.includes(photo.zoneId) && !attemptedKeys.has(getPhotoKey(photo));
    let firstError = null;

    for (;;) {
      const transfer = planTransfers(cloudStore, isCandidate).find(([, list]) => list.length > 0);
      if (!transfer) break;
      const [method, photos] = transfer;
      const { zoneId } = photos[0];
      const batch = photos
        .filter((photo) => photo.zoneId === zoneId)
        .slice(0, BATCH_SIZES_BY_METHOD[method]);
      batch.forEach((photo) => attemptedKeys.add(getPhotoKey(photo)));
      if (method === 'uploadPhotos' && fullZoneIds.has(zoneId)) continue;
      try {
        await transferBatch(cloudStore, method, batch);
      } catch (error) {
        if (DEVICE_ERROR_CODES.includes(error.code)) throw error;
        if (error.code === 'STORAGE_FULL') fullZoneIds.add(zoneId);
        if (!IGNORED_ERROR_CODES.includes(error.code))
          firstError ??= Object.assign(error, { zoneId });
      }
    }
    if (firstError) throw firstError;
  }

  return {
    removeErasedFiles,
    transferPhotos,
    /** Returns whether the request is new. It stands until the file arrives. */
    requestPhoto(photo) {
      const isNew = !requestedKeys.has(getPhotoKey(photo));
      requestedKeys.add(getPhotoKey(photo));
      return isNew;
    },
  };
}
