import { createError } from '../utils/errors/createError';
import { applyChanges } from '../utils/records/applyChanges';

/**
 * What one command writes. Removals apply before the other parts.
 *
 * @typedef {object} ChangeSet
 * @property {string[]} removedZoneIds
 * @property {InventoryRecord[]} removedRecords
 * @property {{id: string, role: string, ownerName: string|null}[]} zones
 * @property {InventoryRecord[]} records
 * @property {Map<string, *>} metadata
 */

/**
 * Collects a command's writes. `snapshot` and `reader` show the committed state, without them.
 *
 * User commands write through createRecord and updateRecord, which check the role and stamp the
 * fields. The put and remove functions store their argument as given, for sync and restore.
 */
export function createTransaction({ reader, snapshot, now, createId, isUnlocked }) {
  const recordsByKey = new Map();
  const changeSet = { removedZoneIds: [], removedRecords: [], zones: [], metadata: new Map() };
  const getKey = (record) => `${record.id} ${record.zoneId}`;

  function getZone(zoneId) {
    const zone = [...changeSet.zones, ...reader.listZones()].find(({ id }) => id === zoneId);
    if (!zone) throw createError('NOT_FOUND', `Zone ${zoneId} is not on this device`);
    return zone;
  }

  function putRecord(record) {
    getZone(record.zoneId);
    recordsByKey.set(getKey(record), record);
  }

  function updateRecord(record, changes) {
    if (getZone(record.zoneId).role === 'viewer') {
      throw createError('READ_ONLY', `Role viewer cannot write to zone ${record.zoneId}`);
    }
    const current = recordsByKey.get(getKey(record)) ?? record;
    const updated = applyChanges(current, changes, now);
    if (updated !== current) putRecord(updated);
    return updated;
  }

  function createRecord({ zoneId, type, fields, id = createId() }) {
    const emptyRecord = { zoneId, id, type, fields: {}, timestamps: {}, cloudVersion: null };
    return updateRecord(emptyRecord, fields);
  }

  const transaction = {
    reader,
    snapshot,
    now,
    createId,
    isUnlocked,
    createRecord,
    updateRecord,
    putRecord,
    removeRecord: (record) => changeSet.removedRecords.push(record),
    putZone: (zone) => changeSet.zones.push(zone),
    removeZone: (zoneId) => changeSet.removedZoneIds.push(zoneId),
    setMetadata: (key, value) => changeSet.metadata.set(key, value),
  };

  const getChangeSet = () => ({ ...changeSet, records: Array.from(recordsByKey.values()) });
  return { transaction, getChangeSet };
}

export function isChangeSetEmpty({ metadata, ...lists }) {
  return metadata.size === 0 && Object.values(lists).every((list) => list.length === 0);
}
