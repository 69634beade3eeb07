import { isRemoved, listLineage } from './recordTree';
import { selectCanEdit } from './selectors';

/**
 * Returns what a link to `binId` (null when malformed) leads to on this device. 'removed' is a
 * deleted bin that the user's role cannot restore, and 'unknown' includes one that has not synced.
 *
 * @returns {'available'|'restorable'|'removed'|'purged'|'unknown'|'malformed'}
 */
export function getBinLinkStatus({ reader, getSnapshot }, binId) {
  if (binId === null) return 'malformed';
  const snapshot = getSnapshot();
  if (snapshot.binsById.has(binId)) return 'available';

  const record = reader.findRecord(binId);
  if (record?.type !== 'bin' || !isRemoved(reader, record)) return 'unknown';
  if (listLineage(reader, record).some(({ fields }) => fields.purgedAt != null)) return 'purged';
  return selectCanEdit(snapshot, record.zoneId) ? 'restorable' : 'removed';
}
