import { getParentId, isDeleted } from '../utils/records/recordTypes';

const PARENT_TYPE_BY_TYPE = { shelf: 'location', bin: 'shelf', item: 'bin', photo: 'bin' };

/** Returns `record`, then its ancestors up to the location. Stops at one that has not synced. */
export function listLineage(reader, record) {
  const parent = reader.getRecord(record.zoneId, getParentId(record));
  if (!parent || parent.type !== PARENT_TYPE_BY_TYPE[record.type]) return [record];
  return [record, ...listLineage(reader, parent)];
}

function listTypedChildren(reader, record) {
  return reader
    .listChildren(record.zoneId, record.id)
    .filter((child) => PARENT_TYPE_BY_TYPE[child.type] === record.type);
}

/** Returns every record below `record`, deleted or not. */
export function listDescendants(reader, record) {
  return listTypedChildren(reader, record).flatMap((child) => [
    child,
    ...listDescendants(reader, child),
  ]);
}

/** Returns the records below `record` that show when it does: those not deleted on their own. */
export function listLiveDescendants(reader, record) {
  return listTypedChildren(reader, record)
    .filter((child) => !isDeleted(child))
    .flatMap((child) => [child, ...listLiveDescendants(reader, child)]);
}

/** Whether the record or one of its ancestors is deleted. */
export function isRemoved(reader, record) {
  return listLineage(reader, record).some(isDeleted);
}

/** Returns the records with `id`, own zone first. A restored backup can put one id in two zones. */
export function listCopies(reader, id) {
  return reader.listZones().flatMap((zone) => reader.getRecord(zone.id, id) ?? []);
}

/** Returns a reader for listLineage in which `records`, all of one zone, replace the stored ones. */
export function createOverlayReader(reader, records) {
  const recordsById = new Map(records.map((record) => [record.id, record]));
  return { getRecord: (zoneId, id) => recordsById.get(id) ?? reader.getRecord(zoneId, id) };
}
