import { buildInventory } from './buildInventory';
import { createRecordIndex } from './createRecordIndex';
import { listLineage } from './recordTree';
import { applyChanges } from '../utils/records/applyChanges';
import { recoverContent } from '../utils/records/contentFields';
import { mergeRecords } from '../utils/records/mergeRecords';
import { isDeleted, OWN_ZONE_ID } from '../utils/records/recordTypes';

/** Returns the reader and the Inventory of an own zone that holds only `records`. */
function buildZoneState(records) {
  const { reader, applyChangeSet } = createRecordIndex();
  applyChangeSet({ records, zones: [], metadata: [], removedZoneIds: [], removedRecords: [] });
  return { reader, inventory: buildInventory(reader) };
}

function toOwnRecord(backupRecord) {
  return { ...backupRecord, zoneId: OWN_ZONE_ID, cloudVersion: null, isPending: true };
}

/** Returns every record of the own zone after the merge. An unchanged one keeps its identity. */
function mergeBackup(reader, backupRecords) {
  const recordsById = new Map(reader.listRecords(OWN_ZONE_ID).map((record) => [record.id, record]));
  for (const backupRecord of backupRecords) {
    const saved = recordsById.get(backupRecord.id);
    if (saved && saved.type !== backupRecord.type) continue;
    const merged = saved ? mergeRecords(saved, backupRecord) : toOwnRecord(backupRecord);
    if (merged !== saved) recordsById.set(merged.id, { ...merged, isPending: true });
  }
  return recordsById;
}

/** Returns the locations, shelves and bins that show in the backup and not after the merge. */
function listDeletedSince(backup, merged) {
  return ['locationsById', 'shelvesById', 'binsById'].flatMap((mapName) =>
    Array.from(backup.inventory[mapName].keys())
      .filter((id) => !merged.inventory[mapName].has(id))
      .map((id) => merged.reader.getRecord(OWN_ZONE_ID, id)),
  );
}

/** A bin that was only deleted still has its contents; one removed for good takes the backup's. */
function listPurgedContents(backup, merged, record) {
  if (record.type !== 'bin' || record.fields.purgedAt == null) return [];
  return merged.reader.listChildren(OWN_ZONE_ID, record.id).filter((child) => {
    const backupChild = backup.reader.getRecord(OWN_ZONE_ID, child.id);
    return backupChild && !isDeleted(backupChild);
  });
}

function reviveRecord(record, backupRecord, { now, fallbackName }) {
  const changes = { deletedAt: null, purgedAt: null };
  if (record.fields.purgedAt != null) {
    Object.assign(changes, recoverContent(record, backupRecord));
    if (record.fields.name === null) changes.name ??= fallbackName;
  }
  return applyChanges(record, changes, now);
}

/**
 * Works out a restore into the own zone, in which each field keeps its later version. With
 * `shouldRevive`, the locations, shelves and bins in `deletedSince` come back, as an edit made at
 * `now`; a plan that is not committed needs no `now`.
 *
 * @returns {{records, changedRecords, deletedSince, backupInventory, mergedInventory}} `records`
 *   are all those of the zone afterwards. `mergedInventory` is from before any revival.
 */
export function planRestore({ reader, now = 0 }, { backupRecords, shouldRevive, fallbackName }) {
  const recordsById = mergeBackup(reader, backupRecords);
  const backup = buildZoneState(backupRecords.map(toOwnRecord));
  const merged = buildZoneState(Array.from(recordsById.values()));
  const deletedSince = listDeletedSince(backup, merged);

  const revivedRecords = (shouldRevive ? deletedSince : []).flatMap((record) => [
    ...listLineage(merged.reader, record),
    ...listPurgedContents(backup, merged, record),
  ]);
  for (const record of new Set(revivedRecords)) {
    const backupRecord = backup.reader.getRecord(OWN_ZONE_ID, record.id);
    recordsById.set(record.id, reviveRecord(record, backupRecord, { now, fallbackName }));
  }

  const records = Array.from(recordsById.values());
  return {
    records,
    changedRecords: records.filter((record) => record !== reader.getRecord(OWN_ZONE_ID, record.id)),
    deletedSince,
    backupInventory: backup.inventory,
    mergedInventory: merged.inventory,
  };
}
