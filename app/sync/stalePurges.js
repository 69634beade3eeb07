import { createOverlayReader, listLineage } from '../store/recordTree';
import { applyChanges } from '../utils/records/applyChanges';
import { recoverContent } from '../utils/records/contentFields';
import { mergeRecords } from '../utils/records/mergeRecords';

// "Remove for good" erases what one device saw inside a deleted record. The purge is stale for a
// record that another device had moved out or restored, and whoever still has its content keeps it.

const isNewlyPurged = (local, merged) =>
  local.fields.purgedAt == null && merged.fields.purgedAt != null;

/**
 * Whether merging the valid CloudRecord `remote` purges a local record. Such a row must be merged
 * after, or together with, the rows of its ancestors.
 */
export function isIncomingPurge(reader, zoneId, remote) {
  const local = reader.getRecord(zoneId, remote.id);
  return local !== undefined && isNewlyPurged(local, mergeRecords(local, remote));
}

function isPurgeStale(mergedReader, record) {
  const wasRestoredAfterPurge = ({ fields, timestamps }) =>
    fields.purgedAt == null && timestamps.purgedAt > record.fields.purgedAt;

  return !listLineage(mergedReader, record).some(
    (ancestor) => ancestor.fields.deletedAt != null || wasRestoredAfterPurge(ancestor),
  );
}

/**
 * Returns `mergedRecords`, with each stale purge among them reverted by an edit made at `now`.
 *
 * @param {{reader: RecordReader, now: number}} transaction Its reader is from before the merge.
 */
export function revertStalePurges({ reader, now }, mergedRecords) {
  const mergedReader = createOverlayReader(reader, mergedRecords);
  return mergedRecords.map((merged) => {
    const local = reader.getRecord(merged.zoneId, merged.id);
    if (!local || !isNewlyPurged(local, merged) || !isPurgeStale(mergedReader, merged))
      return merged;
    return applyChanges(merged, { ...recoverContent(merged, local), purgedAt: null }, now);
  });
}
