import countBy from 'lodash/countBy';
import sumBy from 'lodash/sumBy';

import { mergeBackupRecords } from './commands/backupCommands';
import { planRestore } from './planRestore';
import { countItems } from './selectors';
import { listFileRefs } from '../utils/backup/listFileRefs';
import { OWN_ZONE_ID } from '../utils/records/recordTypes';

/**
 * What the user should know before restoring.
 *
 * @typedef {object} RestorePreview
 * @property {number} createdAt
 * @property {number} binCount In the backup, like `itemCount` and `photoCount`.
 * @property {number} itemCount
 * @property {number} photoCount
 * @property {number} omittedPhotoCount Photos whose file was not on the device that made the backup.
 * @property {boolean} hasChanges Whether restoring without `shouldRevive` writes anything.
 * @property {boolean} canRevive
 * @property {{location?: number, shelf?: number, bin?: number}} revivableCounts
 * @property {number} deletedBinCount Bins that show now, and that the backup has as deleted later.
 * @property {number} duplicateCodeCount New bins whose code a bin of the own zone has.
 * @property {number} sharedBinCount New bins that also show in a shared zone.
 */

function listMissingFileRefs({ photoStore, backup }, records) {
  const neededFileRefs = new Set(listFileRefs(records));
  return backup.fileRefs.filter(
    (fileRef) => neededFileRefs.has(fileRef) && !photoStore.getUri(fileRef),
  );
}

/** Returns the RestorePreview of a verified Backup. */
export function previewRestore({ store, photoStore, backup }) {
  const { reader } = store;
  const snapshot = store.getSnapshot();
  const plan = planRestore({ reader }, { backupRecords: backup.records, shouldRevive: false });

  const { bins } = plan.backupInventory;
  const ownBins = snapshot.bins.filter((bin) => bin.zoneId === OWN_ZONE_ID);
  const ownCodes = new Set(ownBins.map((bin) => bin.code));
  const newBins = bins.filter((bin) => !reader.getRecord(OWN_ZONE_ID, bin.id));
  const photos = bins.flatMap((bin) => bin.photos);
  const includedFileRefs = new Set(backup.fileRefs);
  const photoCount = sumBy(photos, (photo) => Number(includedFileRefs.has(photo.fileRef)));
  const missingFileRefs = listMissingFileRefs({ photoStore, backup }, plan.records);

  return {
    createdAt: backup.createdAt,
    binCount: bins.length,
    itemCount: countItems(bins),
    photoCount,
    omittedPhotoCount: photos.length - photoCount,
    hasChanges: plan.changedRecords.length > 0 || missingFileRefs.length > 0,
    canRevive: plan.deletedSince.length > 0,
    revivableCounts: countBy(plan.deletedSince, 'type'),
    deletedBinCount: ownBins.filter((bin) => !plan.mergedInventory.binsById.has(bin.id)).length,
    duplicateCodeCount: newBins.filter((bin) => ownCodes.has(bin.code)).length,
    sharedBinCount: newBins.filter((bin) => snapshot.binsById.has(bin.id)).length,
  };
}

/**
 * Restores a verified Backup. Photo files are written first, so that no restored record waits for
 * its file, and they are removed again when anything fails before the records are committed.
 * `reportProgress(ratio)` stops the work by rejecting.
 *
 * @param {{shouldRevive: boolean, fallbackName: string}} options See planRestore.
 */
export async function restoreBackup({ store, photoStore, backup, reportProgress }, options) {
  const input = { backupRecords: backup.records, ...options };
  const { records } = planRestore({ reader: store.reader }, input);
  const missingFileRefs = listMissingFileRefs({ photoStore, backup }, records);

  const writtenFileRefs = [];
  try {
    for (const fileRef of missingFileRefs) {
      await reportProgress(writtenFileRefs.length / missingFileRefs.length);
      writtenFileRefs.push(fileRef);
      await photoStore.writeBytes(fileRef, await backup.readPhoto(fileRef));
    }
    await reportProgress(1);
    await store.run(mergeBackupRecords, input);
  } catch (error) {
    for (const fileRef of writtenFileRefs) await photoStore.removePhoto(fileRef);
    throw error;
  }

  // Until the commit no record referred to these files, so a cleanup may have removed some.
  for (const fileRef of writtenFileRefs) {
    if (photoStore.getUri(fileRef)) continue;
    await photoStore.writeBytes(fileRef, await backup.readPhoto(fileRef));
  }
}
