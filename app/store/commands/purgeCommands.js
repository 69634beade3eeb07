import { listFileRefs } from '../../utils/backup/listFileRefs';
import { createError } from '../../utils/errors/createError';
import { isDeleted, OWN_ZONE_ID } from '../../utils/records/recordTypes';
import { listDescendants } from '../recordTree';

/** The fields that "Remove for good" erases. Ids, parent ids and bin codes remain. */
export const CONTENT_FIELDS = [
  'name',
  'labelAlias',
  'tagId',
  'importKey',
  'content',
  'checkoutNote',
  'fileRef',
];

const ERASED_CONTENT = Object.fromEntries(CONTENT_FIELDS.map((name) => [name, null]));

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
