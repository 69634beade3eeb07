import chunk from 'lodash/chunk';
import keyBy from 'lodash/keyBy';

import { describeFailure } from './errors';
import { toCloudKitZone } from './zones';

const PHOTO_RECORD_TYPE = 'PhotoFile';
const PHOTO_KEYS = ['file'];
const PHOTOS_PER_TRANSFER = 10;
const PHOTOS_PER_DELETION = 400;

/** A photo's file is a record of its own, so the photo's row never waits for the upload. */
const getRecordName = (photo) => `file-${photo.id}`;

/** The photo functions of the CloudKit adapter. They reject with CloudKitErrors. */
export function createPhotoTransfer({ cloudKit, logger, photoStore }) {
  async function uploadBatch(zoneId, photos) {
    const records = photos
      .map((photo) => ({
        recordName: getRecordName(photo),
        recordType: PHOTO_RECORD_TYPE,
        fileUri: photoStore.getUri(photo.fileRef),
      }))
      .filter(({ fileUri }) => fileUri);
    const results =
      records.length > 0 ? await cloudKit.saveRecords(toCloudKitZone(zoneId), records) : [];
    const resultsByName = keyBy(results, 'recordName');

    return photos.map((photo) => {
      const result = resultsByName[getRecordName(photo)];
      if (!result) return { id: photo.id, code: 'PHOTO_MISSING' };
      // A photo never changes, so an existing record is an earlier upload of the same file.
      const isUploaded = !result.error || result.error.code === 'serverRecordChanged';
      return {
        id: photo.id,
        ...(isUploaded ? { code: null } : describeFailure(result.error, zoneId)),
      };
    });
  }

  async function storeDownload(zoneId, { id, fileRef }, { error, fileUri }) {
    if (error && error.code !== 'unknownItem') return { id, ...describeFailure(error, zoneId) };
    if (!fileUri) return { id, code: 'PHOTO_MISSING' };
    try {
      await photoStore.copyPhoto(fileRef, fileUri);
      return { id, code: null };
    } catch (copyError) {
      logger.warn(`Storing photo ${id} failed`, copyError);
      return { id, code: 'PHOTO_WRITE_FAILED' };
    } finally {
      await cloudKit
        .removeAssetFile(fileUri)
        .catch((removalError) => logger.warn(`Removing ${fileUri} failed`, removalError));
    }
  }

  async function downloadBatch(zoneId, photos) {
    const recordNames = photos.map(getRecordName);
    const results = await cloudKit.fetchRecords(toCloudKitZone(zoneId), recordNames, PHOTO_KEYS);
    const resultsByName = keyBy(results, 'recordName');
    const photoResults = [];
    for (const photo of photos) {
      photoResults.push(await storeDownload(zoneId, photo, resultsByName[getRecordName(photo)]));
    }
    return photoResults;
  }

  async function transferInBatches(transferBatch, { zoneId, photos }) {
    const results = [];
    for (const batch of chunk(photos, PHOTOS_PER_TRANSFER)) {
      results.push(...(await transferBatch(zoneId, batch)));
    }
    return results;
  }

  async function deletePhotos({ zoneId, photos }) {
    for (const batch of chunk(photos, PHOTOS_PER_DELETION)) {
      const results = await cloudKit.deleteRecords(
        toCloudKitZone(zoneId),
        batch.map(getRecordName),
      );
      const failedResult = results.find(({ error }) => error && error.code !== 'unknownItem');
      if (failedResult) throw failedResult.error;
    }
  }

  return {
    uploadPhotos: (request) => transferInBatches(uploadBatch, request),
    downloadPhotos: (request) => transferInBatches(downloadBatch, request),
    deletePhotos,
  };
}
