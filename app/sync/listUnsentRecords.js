import { listTrackedPhotos } from './syncMetadata';
import { isDeleted } from '../utils/records/recordTypes';

/**
 * Returns the records of a zone that would lose something if it left the device: the pending ones,
 * and the photos whose file is here and not yet in the cloud.
 */
export function listUnsentRecords({ reader, photoStore }, zoneId) {
  const uploadedPhotoIds = new Set(
    listTrackedPhotos(reader)
      .filter((photo) => photo.zoneId === zoneId && photo.isInCloud)
      .map(({ id }) => id),
  );
  const hasUnsentFile = (record) =>
    record.type === 'photo' &&
    !isDeleted(record) &&
    !uploadedPhotoIds.has(record.id) &&
    photoStore.getUri(record.fields.fileRef) !== null;

  return reader.listRecords(zoneId).filter((record) => record.isPending || hasUnsentFile(record));
}
