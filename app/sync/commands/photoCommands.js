import { listTrackedPhotos, TRACKED_PHOTOS_KEY } from '../syncMetadata';

export const getPhotoKey = ({ zoneId, id }) => `${id} ${zoneId}`;

function listPhotoRecords(reader) {
  return reader
    .listZones()
    .flatMap(({ id }) => reader.listRecords(id).filter(({ type }) => type === 'photo'))
    .filter(({ fields }) => fields.fileRef);
}

function setIsInCloud(transaction, isTarget, isInCloud) {
  const photos = listTrackedPhotos(transaction.reader);
  const needsUpdate = (photo) => photo.isInCloud !== isInCloud && isTarget(photo);
  if (!photos.some(needsUpdate)) return;
  const updated = photos.map((photo) => (needsUpdate(photo) ? { ...photo, isInCloud } : photo));
  transaction.setMetadata(TRACKED_PHOTOS_KEY, updated);
}

/**
 * Starts tracking new photo records. Returns the tracked photos whose record is gone or has lost
 * its `fileRef`, and those of their files that no other record uses.
 */
export function trackPhotos(transaction) {
  const trackedPhotos = listTrackedPhotos(transaction.reader);
  const trackedKeys = new Set(trackedPhotos.map(getPhotoKey));
  const records = listPhotoRecords(transaction.reader);
  const recordKeys = new Set(records.map(getPhotoKey));

  const newPhotos = records
    .filter((record) => !trackedKeys.has(getPhotoKey(record)))
    .map(({ zoneId, id, fields: { binId, fileRef } }) => ({ zoneId, id, binId, fileRef }))
    .map((photo) => ({ ...photo, isInCloud: false }));
  if (newPhotos.length > 0) {
    transaction.setMetadata(TRACKED_PHOTOS_KEY, [...trackedPhotos, ...newPhotos]);
  }

  const erasedPhotos = trackedPhotos.filter((photo) => !recordKeys.has(getPhotoKey(photo)));
  const usedFileRefs = new Set(records.map(({ fields }) => fields.fileRef));
  const unusedFileRefs = erasedPhotos
    .map(({ fileRef }) => fileRef)
    .filter((fileRef) => !usedFileRefs.has(fileRef));
  return { erasedPhotos, unusedFileRefs };
}

export function markPhotos(transaction, { photos, isInCloud }) {
  const keys = new Set(photos.map(getPhotoKey));
  setIsInCloud(transaction, (photo) => keys.has(getPhotoKey(photo)), isInCloud);
}

export function markPhotosNotInCloud(transaction, { zoneId }) {
  setIsInCloud(transaction, (photo) => photo.zoneId === zoneId, false);
}

export function untrackPhotos(transaction, { photos }) {
  if (photos.length === 0) return;
  const keys = new Set(photos.map(getPhotoKey));
  const kept = listTrackedPhotos(transaction.reader).filter(
    (photo) => !keys.has(getPhotoKey(photo)),
  );
  transaction.setMetadata(TRACKED_PHOTOS_KEY, kept);
}
