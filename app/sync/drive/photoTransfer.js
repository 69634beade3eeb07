import groupBy from 'lodash/groupBy';

import { FILE_NOT_FOUND } from './driveErrors';
import { listPackIds, PACK_COUNT } from './fileSet';
import { getBucketIndex } from './getBucketIndex';
import { OWN_ZONE_ID } from '../../utils/records/recordTypes';

/** The owner's next listZones replaces a missing pack, and a member must pick its replacement. */
function getPackErrorCode(zoneId, { code }) {
  if (code !== FILE_NOT_FOUND) return code;
  return zoneId === OWN_ZONE_ID ? 'CLOUD_UNAVAILABLE' : 'ACCESS_UNCONFIRMED';
}

/** A failure of these kinds concerns one pack, so the others are still transferred. */
const PACK_ERROR_CODES = [FILE_NOT_FOUND, 'CLOUD_DATA_UNREADABLE', 'CLOUD_DATA_TOO_NEW'];

/** CloudStore's photo functions. A bin's photos share a pack, so one capture rewrites one file. */
export function createPhotoTransfer({ logger, photoPacks, photoStore, zones }) {
  async function groupPhotosByPackId({ zoneId, photos }) {
    const packIds = listPackIds(await zones.fetchInventoryFile(zoneId));
    return Object.entries(
      groupBy(photos, ({ binId }) => packIds[getBucketIndex(binId, PACK_COUNT)]),
    );
  }

  /** `transferPack(packId, photos, reportFailure)` runs for one pack at a time, to bound memory. */
  async function transferPhotos(request, transferPack) {
    const codesById = new Map();
    const reportFailure = (photo, code) => codesById.set(photo.id, code);
    for (const [packId, photos] of await groupPhotosByPackId(request)) {
      try {
        await transferPack(packId, photos, reportFailure);
      } catch (error) {
        if (!PACK_ERROR_CODES.includes(error.code)) throw error;
        logger.warn(`Photo pack ${packId} is unusable`, error);
        photos.forEach((photo) => reportFailure(photo, getPackErrorCode(request.zoneId, error)));
      }
    }
    return request.photos.map(({ id }) => ({ id, code: codesById.get(id) ?? null }));
  }

  async function uploadToPack(packId, photos, reportFailure) {
    const storedIds = await photoPacks.listPhotoIds(packId);
    const bytesById = new Map();
    for (const photo of photos.filter(({ id }) => !storedIds.has(id))) {
      try {
        bytesById.set(photo.id, await photoStore.readReducedBytes(photo.fileRef));
      } catch (error) {
        reportFailure(photo, error.code ?? 'PHOTO_MISSING');
      }
    }
    await photoPacks.addPhotos(packId, bytesById);
  }

  async function downloadFromPack(packId, photos, reportFailure) {
    const bytesById = await photoPacks.readPhotos(
      packId,
      photos.map(({ id }) => id),
    );
    for (const photo of photos) {
      if (!bytesById.has(photo.id)) {
        reportFailure(photo, 'PHOTO_MISSING');
        continue;
      }
      try {
        await photoStore.writeBytes(photo.fileRef, bytesById.get(photo.id));
      } catch (error) {
        reportFailure(photo, error.code ?? 'PHOTO_WRITE_FAILED');
      }
    }
  }

  function deleteFromPack(packId, photos) {
    return photoPacks.removePhotos(
      packId,
      photos.map(({ id }) => id),
    );
  }

  return {
    uploadPhotos: (request) => transferPhotos(request, uploadToPack),
    downloadPhotos: (request) => transferPhotos(request, downloadFromPack),
    async deletePhotos(request) {
      await transferPhotos(request, deleteFromPack);
    },
  };
}
