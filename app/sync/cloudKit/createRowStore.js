import keyBy from 'lodash/keyBy';

import { describeFailure, isTemporaryError } from './errors';
import { toCloudKitZone } from './zones';

const ROW_RECORD_TYPE = 'InventoryRow';
/** Leaving out the asset field keeps photo files from delaying a page of rows. */
const ROW_KEYS = ['payload'];

/** Change tags can repeat in a zone that was deleted and created again; the time does not. */
const getCloudVersion = ({ changeTag, modifiedAt }) => `${changeTag}@${modifiedAt}`;

function encodeRow({ id, type, fields, timestamps }, systemFields) {
  const payload = JSON.stringify({ type, fields, timestamps });
  return { recordName: id, recordType: ROW_RECORD_TYPE, systemFields, payload };
}

function decodeRow(result) {
  const id = result.recordName;
  try {
    const { type, fields, timestamps } = JSON.parse(result.payload);
    return { id, type, fields, timestamps, cloudVersion: getCloudVersion(result) };
  } catch {
    return { id, cloudVersion: result.error ? null : getCloudVersion(result) };
  }
}

/** Returns the WriteResult of a record that was not saved, given the server's RecordResult. */
function toUnsavedResult(result, zoneId) {
  const { recordName: id, error } = result;
  if (!error) return { id, status: 'conflict', record: decodeRow(result) };
  if (error.code === 'unknownItem') return { id, status: 'missing' };
  return { id, status: 'failed', ...describeFailure(error, zoneId) };
}

/** The `read` and `write` of the CloudKit adapter. They reject with CloudKitErrors. */
export function createRowStore({ cloudKit }) {
  async function read({ zoneId, cursor }) {
    const page = await cloudKit.fetchZoneChanges(toCloudKitZone(zoneId), cursor, ROW_KEYS);
    // Returning the new token would skip this record until its next change.
    const retryableResult = page.results.find(({ error }) => error && isTemporaryError(error));
    if (retryableResult) throw retryableResult.error;

    const rows = page.results.filter(
      (result) => result.error || result.recordType === ROW_RECORD_TYPE,
    );
    return { records: rows.map(decodeRow), cursor: page.changeToken, hasMore: page.moreComing };
  }

  async function fetchRows(zoneId, ids) {
    return ids.length === 0 ? [] : cloudKit.fetchRecords(toCloudKitZone(zoneId), ids, ROW_KEYS);
  }

  async function saveRows(zoneId, rows) {
    if (rows.length === 0) return [];
    const writeResults = [];
    const changedIds = [];
    for (const result of await cloudKit.saveRecords(toCloudKitZone(zoneId), rows)) {
      const { recordName: id, error } = result;
      if (!error) writeResults.push({ id, status: 'saved', cloudVersion: getCloudVersion(result) });
      else if (error.code === 'serverRecordChanged') changedIds.push(id);
      else writeResults.push(toUnsavedResult(result, zoneId));
    }
    const changedRows = await fetchRows(zoneId, changedIds);
    return [...writeResults, ...changedRows.map((row) => toUnsavedResult(row, zoneId))];
  }

  /**
   * An update needs the record's system fields. They are several times the size of a row, so they
   * are fetched here rather than stored as its cloudVersion.
   */
  async function write({ zoneId, records }) {
    const uploadedIds = records.filter(({ cloudVersion }) => cloudVersion).map(({ id }) => id);
    const serverRowsById = keyBy(await fetchRows(zoneId, uploadedIds), 'recordName');

    const staleResults = [];
    const rows = [];
    for (const record of records) {
      const serverRow = serverRowsById[record.id];
      const isStale =
        serverRow && (serverRow.error || getCloudVersion(serverRow) !== record.cloudVersion);
      if (isStale) staleResults.push(toUnsavedResult(serverRow, zoneId));
      else rows.push(encodeRow(record, serverRow?.systemFields ?? null));
    }

    const resultsById = keyBy([...staleResults, ...(await saveRows(zoneId, rows))], 'id');
    return records.map(({ id }) => resultsById[id]);
  }

  return { read, write };
}
