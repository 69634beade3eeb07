import {
  createOverlayReader,
  isRemoved,
  listLineage,
  listLiveDescendants,
} from '../store/recordTree';
import { getParentId, getUpdatedAt, isDeleted } from '../utils/records/recordTypes';

/** "Remove for good" erased it, so restoring it would show nothing. */
const isErased = ({ fields }) => fields.content === null || fields.fileRef === null;

/** Returns the records that showed before the merge, and that it deleted or moved. */
function listDisplacedRecords(reader, mergedRecords) {
  const records = mergedRecords.flatMap((merged) => {
    const previous = reader.getRecord(merged.zoneId, merged.id) ?? merged;
    if (!isDeleted(merged) && getParentId(merged) === getParentId(previous)) return [];
    return [previous, ...listLiveDescendants(reader, previous)];
  });
  return Array.from(new Set(records)).filter((record) => !isRemoved(reader, record));
}

/**
 * Finds the edits that a merge leaves inside something deleted by a device that had not seen them.
 *
 * @param {RecordReader} reader The records before the merge.
 * @param {{merged: InventoryRecord, remote: CloudRecord}[]} merges Those that change any field.
 * @param {Set<string>} uploadedIds The records that this device has uploaded since its launch.
 * @returns {{ownEditIds: string[], remoteEditIds: string[]}} This device's edits under another's
 *   deletion, and another device's edits under a deletion that this one has not uploaded yet.
 */
export function findHiddenEdits(reader, merges, uploadedIds) {
  const mergedRecords = merges.map(({ merged }) => merged);
  const mergedReader = createOverlayReader(reader, mergedRecords);
  const listDeletedLineage = (record) => listLineage(mergedReader, record).filter(isDeleted);

  function isOwnEditHidden(previous) {
    const record = mergedReader.getRecord(previous.zoneId, previous.id);
    const wasUploadedAfter = ({ fields }) =>
      uploadedIds.has(record.id) && getUpdatedAt(previous) > fields.deletedAt;
    const isUnseenBy = (deleted) => record.isPending || wasUploadedAfter(deleted);
    return !isErased(record) && listDeletedLineage(record).some(isUnseenBy);
  }

  function isRemoteEditHidden({ merged, remote }) {
    if (isDeleted(remote) || isErased(merged)) return false;
    return listDeletedLineage(merged).some(({ zoneId, id, isPending }) => {
      const previous = reader.getRecord(zoneId, id);
      return isPending && isDeleted(previous);
    });
  }

  return {
    ownEditIds: listDisplacedRecords(reader, mergedRecords)
      .filter(isOwnEditHidden)
      .map(({ id }) => id),
    remoteEditIds: merges.filter(isRemoteEditHidden).map(({ merged }) => merged.id),
  };
}
