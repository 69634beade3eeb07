import chunk from 'lodash/chunk';

const RECORDS_PER_STATEMENT = 500;

// One JSON parameter carries a whole chunk, because each native call costs more than its row.
// `WHERE true` tells SQLite's parser that ON CONFLICT is not a join constraint.
const UPSERT_RECORDS_SQL = `
  INSERT INTO records (zone_id, id, data, cloud_version, is_pending)
  SELECT value ->> 0, value ->> 1, value ->> 2, value ->> 3, value ->> 4 FROM json_each(?) WHERE true
  ON CONFLICT (zone_id, id) DO UPDATE
  SET data = excluded.data, cloud_version = excluded.cloud_version, is_pending = excluded.is_pending`;

function parseRecordRow(row) {
  const { type, fields, timestamps } = JSON.parse(row.data);
  return {
    zoneId: row.zone_id,
    id: row.id,
    type,
    fields,
    timestamps,
    cloudVersion: row.cloud_version,
    isPending: row.is_pending === 1,
  };
}

function formatRecordRow({ zoneId, id, type, fields, timestamps, cloudVersion, isPending }) {
  const data = JSON.stringify({ type, fields, timestamps });
  return [zoneId, id, data, cloudVersion, isPending ? 1 : 0];
}

export async function readDatabase(connection) {
  const recordRows = await connection.getAllAsync('SELECT * FROM records ORDER BY rowid');
  const zoneRows = await connection.getAllAsync('SELECT * FROM zones ORDER BY id');
  const metadataRows = await connection.getAllAsync('SELECT * FROM metadata');
  return {
    records: recordRows.map(parseRecordRow),
    zones: zoneRows.map((row) => JSON.parse(row.data)),
    metadata: new Map(metadataRows.map((row) => [row.key, JSON.parse(row.data)])),
    removedZoneIds: [],
    removedRecords: [],
  };
}

/** Writes a ChangeSet (see createTransaction.js) in one SQLite transaction. */
export function writeChangeSet(connection, changeSet) {
  return connection.withTransactionAsync(async () => {
    for (const zoneId of changeSet.removedZoneIds) {
      await connection.runAsync('DELETE FROM records WHERE zone_id = ?', [zoneId]);
      await connection.runAsync('DELETE FROM zones WHERE id = ?', [zoneId]);
    }
    for (const { zoneId, id } of changeSet.removedRecords) {
      await connection.runAsync('DELETE FROM records WHERE zone_id = ? AND id = ?', [zoneId, id]);
    }
    for (const zone of changeSet.zones) {
      // Apple's terms allow showing an iCloud user's name, but not storing it.
      const storedZone = zone.isOwnerNameTransient ? { ...zone, ownerName: null } : zone;
      const parameters = [zone.id, JSON.stringify(storedZone)];
      await connection.runAsync('INSERT OR REPLACE INTO zones VALUES (?, ?)', parameters);
    }
    for (const records of chunk(changeSet.records, RECORDS_PER_STATEMENT)) {
      await connection.runAsync(UPSERT_RECORDS_SQL, [JSON.stringify(records.map(formatRecordRow))]);
    }
    for (const [key, value] of changeSet.metadata) {
      const parameters = [key, JSON.stringify(value)];
      await connection.runAsync('INSERT OR REPLACE INTO metadata VALUES (?, ?)', parameters);
    }
  });
}
