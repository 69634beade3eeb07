import { listFileRefs } from '../../utils/backup/listFileRefs';
import { createError } from '../../utils/errors/createError';
import { ERASED_CONTENT } from '../../utils/records/contentFields';
import { isDeleted, OWN_ZONE_ID } from '../../utils/records/recordTypes';
import { listDescendants } from '../recordTree';

export function canPurge(record) {
  return record.type !== 'location' || record.zoneId === OWN_ZONE_ID;
}

/**
 * Erases deleted records and all their descendants. A target that was restored meanwhile is left
 * alone. Returns the `fileRefs` that no record refers to any more, for the caller to remove.
 *
 * @param {{targets: {zoneId: string, id: string}[]}} input
 */
export function purgeRecords(transaction, { targets }) {
  const { reader } = transaction;
  const roots = targets
    .map(({ zoneId, id }) => reader.getRecord(zoneId, id))
    .filter((record) => record && isDeleted(record));
  if (!roots.every(canPurge)) {
    throw createError('OWNER_ONLY', 'Only the owner of a zone purges a location');
  }

  // Sync tells a purge's root by its `deletedAt`, which one that was purged with its parent lacks.
  for (const root of roots) {
    transaction.updateRecord(root, { deletedAt: root.fields.deletedAt ?? transaction.now });
  }

  const purgedRecords = new Set(roots.flatMap((root) => [root, ...listDescendants(reader, root)]));
  for (const record of purgedRecords) {
    const purgedAt = record.fields.purgedAt ?? transaction.now;
    transaction.updateRecord(record, { ...ERASED_CONTENT, purgedAt });
  }

  // A backup of a shared zone, restored into the own zone, refers to the same files.
  const keptRecords = reader
    .listZones()
    .flatMap((zone) => reader.listRecords(zone.id))
    .filter((record) => !purgedRecords.has(record));
  const keptFileRefs = new Set(listFileRefs(keptRecords));
  const fileRefs = listFileRefs(Array.from(purgedRecords));
  return { fileRefs: fileRefs.filter((fileRef) => !keptFileRefs.has(fileRef)) };
}
