import sumBy from 'lodash/sumBy';

import { createCloudKitError } from './createCloudKitError';

// The limits of CKError.Code.limitExceeded and CKRecord. Assets do not count.
const MAX_REQUEST_ITEM_COUNT = 400;
const MAX_REQUEST_BYTE_COUNT = 2 * 1024 * 1024;
const MAX_RECORD_BYTE_COUNT = 1024 * 1024;

/** CloudKit chooses the page size; this is the size that it commonly returns. */
const PAGE_SIZE = 200;

const getByteCount = ({ payload = '' }) => Buffer.byteLength(payload);

export function toFailedResult(recordName, code, properties) {
  return { recordName, error: createCloudKitError(code, properties) };
}

function requireRequestLimits(items) {
  const isTooLarge =
    items.length > MAX_REQUEST_ITEM_COUNT || sumBy(items, getByteCount) > MAX_REQUEST_BYTE_COUNT;
  if (isTooLarge) throw createCloudKitError('limitExceeded');
}

/** The records of one CKRecordZone. Change tags restart in each zone, and tokens belong to one. */
export function createFakeRecordZone({ getServerTime }) {
  const recordsByName = new Map();
  let tokenGeneration = getServerTime();
  let changeNumber = 0;

  function toResult({ recordName, recordType, changeTag, modifiedAt, payload }, desiredKeys) {
    const result = { recordName, recordType, changeTag, modifiedAt };
    return payload !== undefined && desiredKeys.includes('payload')
      ? { ...result, payload }
      : result;
  }

  /** Like a change on the server, it moves the record to the end of the change history. */
  function putRecord(record) {
    changeNumber += 1;
    const changeTag = changeNumber.toString(36);
    const stored = { ...record, changeNumber, changeTag, modifiedAt: getServerTime() };
    recordsByName.delete(record.recordName);
    recordsByName.set(record.recordName, stored);
    return stored;
  }

  /** The save policy ifServerRecordUnchanged. */
  function saveRecord({ systemFields, ...record }) {
    const { recordName } = record;
    const stored = recordsByName.get(recordName);
    if (getByteCount(record) > MAX_RECORD_BYTE_COUNT)
      return toFailedResult(recordName, 'limitExceeded');
    if (systemFields && !stored) return toFailedResult(recordName, 'unknownItem');
    if (stored && (!systemFields || JSON.parse(systemFields).changeTag !== stored.changeTag)) {
      return toFailedResult(recordName, 'serverRecordChanged');
    }
    return toResult(putRecord(record), ['payload']);
  }

  function fetchRecord(recordName, desiredKeys) {
    const record = recordsByName.get(recordName);
    if (!record) return toFailedResult(recordName, 'unknownItem');
    const systemFields = JSON.stringify({ changeTag: record.changeTag });
    const fileUri = desiredKeys.includes('file') ? record.fileUri : undefined;
    return { ...toResult(record, desiredKeys), systemFields, fileUri };
  }

  function deleteRecord(recordName) {
    return recordsByName.delete(recordName)
      ? { recordName }
      : toFailedResult(recordName, 'unknownItem');
  }

  function fetchChanges(changeToken, desiredKeys) {
    const [generation, sinceNumber] = changeToken ? JSON.parse(changeToken) : [tokenGeneration, 0];
    if (generation !== tokenGeneration) throw createCloudKitError('changeTokenExpired');
    const changed = Array.from(recordsByName.values()).filter(
      (record) => record.changeNumber > sinceNumber,
    );
    const page = changed.slice(0, PAGE_SIZE);
    return {
      results: page.map((record) => toResult(record, desiredKeys)).reverse(),
      changeToken: JSON.stringify([tokenGeneration, page.at(-1)?.changeNumber ?? sinceNumber]),
      moreComing: changed.length > page.length,
    };
  }

  /** CloudKit returns a dictionary, so a caller must not rely on the order. */
  function mapRequest(items, processItem) {
    requireRequestLimits(items);
    return items.map(processItem).reverse();
  }

  return {
    putRecord,
    fetchChanges,
    fetchRecords: (names, desiredKeys) =>
      mapRequest(names, (name) => fetchRecord(name, desiredKeys)),
    saveRecords: (records) => mapRequest(records, saveRecord),
    deleteRecords: (names) => mapRequest(names, deleteRecord),
    listRecords: () => Array.from(recordsByName.values()),
    expireChangeTokens() {
      tokenGeneration = getServerTime();
    },
  };
}
