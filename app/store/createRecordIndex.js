import { parseBinCode } from '../utils/bins/binCodes';
import { getParentId, OWN_ZONE_ID } from '../utils/records/recordTypes';

/**
 * Read access to the committed records, deleted ones included.
 *
 * @typedef {object} RecordReader
 * @property {() => {id: string, role: string, ownerName: string|null}[]} listZones Own zone first.
 * @property {(zoneId: string, id: string) => InventoryRecord|undefined} getRecord
 * @property {(id: string) => InventoryRecord|undefined} findRecord Searches every zone, own first.
 * @property {(zoneId: string) => InventoryRecord[]} listRecords
 * @property {(zoneId: string, parentId: string|null) => InventoryRecord[]} listChildren
 * @property {(zoneId: string) => InventoryRecord[]} listPendingRecords
 * @property {() => number} countPendingRecords
 * @property {(zoneId: string) => number} getHighestCodeNumber
 * @property {(key: string) => *} getMetadata Returns null for an unset key.
 */

function createZoneEntry(zone) {
  return {
    zone,
    recordsById: new Map(),
    childrenByParentId: new Map(),
    pendingIds: new Set(),
    highestCodeNumber: 0,
  };
}

function removeRecord(entry, record) {
  entry.recordsById.delete(record.id);
  entry.childrenByParentId.get(getParentId(record)).delete(record.id);
  entry.pendingIds.delete(record.id);
}

function putRecord(entry, record) {
  const { id } = record;
  const parentId = getParentId(record);
  const previous = entry.recordsById.get(id);
  if (previous) {
    entry.pendingIds.delete(id);
    if (getParentId(previous) !== parentId) removeRecord(entry, previous);
  }

  let siblings = entry.childrenByParentId.get(parentId);
  if (!siblings) {
    siblings = new Map();
    entry.childrenByParentId.set(parentId, siblings);
  }
  siblings.set(id, record);
  entry.recordsById.set(id, record);
  if (record.isPending) entry.pendingIds.add(id);
  if (record.type === 'bin') {
    entry.highestCodeNumber = Math.max(entry.highestCodeNumber, parseBinCode(record.fields.code));
  }
}

/** The in-memory copy of the database: a RecordReader and the function that updates it. */
export function createRecordIndex() {
  const ownZone = { id: OWN_ZONE_ID, role: 'owner', ownerName: null };
  const entriesByZoneId = new Map([[OWN_ZONE_ID, createZoneEntry(ownZone)]]);
  const metadata = new Map();
  const emptyEntry = createZoneEntry(null);

  const getEntry = (zoneId) => entriesByZoneId.get(zoneId) ?? emptyEntry;
  const listEntries = () => Array.from(entriesByZoneId.values());

  const reader = {
    listZones: () => listEntries().map((entry) => entry.zone),
    getRecord: (zoneId, id) => getEntry(zoneId).recordsById.get(id),
    findRecord: (id) =>
      listEntries()
        .find((entry) => entry.recordsById.has(id))
        ?.recordsById.get(id),
    listRecords: (zoneId) => Array.from(getEntry(zoneId).recordsById.values()),
    listChildren: (zoneId, parentId) =>
      Array.from(getEntry(zoneId).childrenByParentId.get(parentId)?.values() ?? []),
    listPendingRecords: (zoneId) =>
      Array.from(getEntry(zoneId).pendingIds, (id) => reader.getRecord(zoneId, id)),
    countPendingRecords: () => listEntries().reduce((sum, entry) => sum + entry.pendingIds.size, 0),
    getHighestCodeNumber: (zoneId) => getEntry(zoneId).highestCodeNumber,
    getMetadata: (key) => metadata.get(key) ?? null,
  };

  function applyChangeSet(changeSet) {
    for (const zoneId of changeSet.removedZoneIds) {
      if (zoneId === OWN_ZONE_ID) entriesByZoneId.set(zoneId, createZoneEntry(ownZone));
      else entriesByZoneId.delete(zoneId);
    }
    for (const record of changeSet.removedRecords) removeRecord(getEntry(record.zoneId), record);
    for (const zone of changeSet.zones) {
      const entry = entriesByZoneId.get(zone.id) ?? createZoneEntry(zone);
      entriesByZoneId.set(zone.id, { ...entry, zone });
    }
    for (const record of changeSet.records) putRecord(entriesByZoneId.get(record.zoneId), record);
    for (const [key, value] of changeSet.metadata) metadata.set(key, value);
  }

  return { reader, applyChangeSet };
}
