import { listDescendants, listLineage, listLiveDescendants } from './recordTree';
import { selectCanEdit } from './selectors';
import { listFileRefs } from '../utils/backup/listFileRefs';
import { isDeleted } from '../utils/records/recordTypes';

/**
 * A row of Recently deleted.
 *
 * @typedef {object} DeletedEntry
 * @property {InventoryRecord} record
 * @property {InventoryRecord[]} ancestors Parent first.
 * @property {InventoryRecord[]} contents The descendants that come back with the record.
 * @property {string[]} fileRefs The photo files that go when the record is removed for good.
 * @property {number} deletedAt
 */

const LISTED_TYPES = ['location', 'shelf', 'bin', 'item', 'photo'];

/** A purged record is listed again when another device has since edited it or put something in it. */
function isRestorable(reader, record) {
  if (!isDeleted(record) || !LISTED_TYPES.includes(record.type)) return false;
  const { purgedAt, name, labelAlias, content } = record.fields;
  if (purgedAt == null || name || labelAlias || content) return true;
  return reader.listChildren(record.zoneId, record.id).some((child) => !isDeleted(child));
}

/** Returns the deleted records that the user can restore, from the zones that they can edit. */
export function listDeletedRecords({ reader, snapshot }) {
  return snapshot.zones
    .filter((zone) => selectCanEdit(snapshot, zone.id))
    .flatMap((zone) =>
      reader.listRecords(zone.id).filter((record) => isRestorable(reader, record)),
    );
}

/** Returns a DeletedEntry for each of those records, the latest deletion first. */
export function listDeletedEntries({ reader, snapshot }) {
  return listDeletedRecords({ reader, snapshot })
    .map((record) => ({
      record,
      ancestors: listLineage(reader, record).slice(1),
      contents: listLiveDescendants(reader, record),
      fileRefs: listFileRefs([record, ...listDescendants(reader, record)]),
      deletedAt: record.fields.deletedAt ?? record.fields.purgedAt,
    }))
    .sort((a, b) => b.deletedAt - a.deletedAt);
}
