import maxBy from 'lodash/maxBy';

import { createError } from '../../utils/errors/createError';
import { getUpdatedAt, isDeleted, OWN_ZONE_ID } from '../../utils/records/recordTypes';
import { listLineage, listLiveDescendants } from '../recordTree';
import { requireBinCapacity, requireCopies, requireShownRecord } from './guards';

/** Sets `deletedAt` on each record, which also hides its descendants. restoreRecords undoes it. */
export function deleteRecords(transaction, { ids }) {
  for (const id of ids) {
    const record = requireShownRecord(transaction, id);
    transaction.updateRecord(record, { deletedAt: transaction.now });
    if (record.type === 'location' && record.zoneId !== OWN_ZONE_ID) {
      throw createError('OWNER_ONLY', `Only the owner of zone ${record.zoneId} deletes a location`);
    }
  }
}

function countRevealedBins(transaction, restoredRecords) {
  const restoredIds = new Set(restoredRecords.map((record) => record.id));
  const isShown = (record) => restoredIds.has(record.id) || !isDeleted(record);
  const revealedBinIds = restoredRecords
    .flatMap((record) => [record, ...listLiveDescendants(transaction.reader, record)])
    .filter((record) => record.type === 'bin' && !transaction.snapshot.binsById.has(record.id))
    .filter((bin) => listLineage(transaction.reader, bin).every(isShown))
    .map((bin) => bin.id);
  return new Set(revealedBinIds).size;
}

/**
 * Restores records of one zone, with their deleted ancestors. `fallbackName` names a shelf or
 * location whose name "Remove for good" erased. Without `zoneId`, an id that is in two zones means
 * the copy that was written last.
 */
export function restoreRecords(transaction, { ids, zoneId, fallbackName }) {
  const deletedRecords = ids
    .map((id) => maxBy(requireCopies(transaction, id, zoneId), getUpdatedAt))
    .flatMap((record) => listLineage(transaction.reader, record))
    .filter(isDeleted);
  if (deletedRecords.length === 0) return;

  for (const record of deletedRecords) {
    transaction.updateRecord(record, { deletedAt: null, purgedAt: null });
    if (record.fields.name === null) transaction.updateRecord(record, { name: fallbackName });
  }
  const revealedBinCount = countRevealedBins(transaction, deletedRecords);
  requireBinCapacity(transaction, deletedRecords[0].zoneId, revealedBinCount);
}
