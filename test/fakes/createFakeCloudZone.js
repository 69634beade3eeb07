import { createError } from '../../app/utils/errors/createError';

/** The state of a zone that holds nothing. It is plain JSON, so that the preview can store it. */
export function createZoneState({ status, generation = 0 }) {
  return { status, generation, rowsById: {}, changedIds: [], photosById: {}, participants: [] };
}

/** The rows of one zone of the fake cloud, kept as JSON like a real cloud's, over `state`. */
export function createFakeCloudZone(state) {
  const formatVersion = (changeNumber) => `${state.generation}:${changeNumber}`;

  function getRecord(id) {
    const { json, changeNumber } = state.rowsById[id];
    return { ...JSON.parse(json), id, cloudVersion: formatVersion(changeNumber) };
  }

  function putRecord({ id, type, fields, timestamps }) {
    const changeNumber = state.changedIds.push(id);
    state.rowsById[id] = { json: JSON.stringify({ type, fields, timestamps }), changeNumber };
    return formatVersion(changeNumber);
  }

  function parseCursor(cursor) {
    if (cursor === null) return 0;
    const [generation, changeNumber] = cursor.split(':').map(Number);
    if (generation !== state.generation) {
      throw createError('CURSOR_EXPIRED', `Cursor ${cursor} predates ${formatVersion(0)}`);
    }
    return changeNumber;
  }

  function readPage(cursor, pageSize) {
    const records = [];
    let changeNumber = parseCursor(cursor);
    while (changeNumber < state.changedIds.length && records.length < pageSize) {
      const id = state.changedIds[changeNumber];
      changeNumber += 1;
      if (state.rowsById[id]?.changeNumber === changeNumber) records.push(getRecord(id));
    }
    const hasMore = changeNumber < state.changedIds.length;
    return { records, cursor: formatVersion(changeNumber), hasMore };
  }

  function writeRecord(record) {
    const { id, cloudVersion } = record;
    const current = id in state.rowsById ? getRecord(id) : null;
    if (!current && cloudVersion !== null) return { id, status: 'missing' };
    if (current && current.cloudVersion !== cloudVersion) {
      return { id, status: 'conflict', record: current };
    }
    return { id, status: 'saved', cloudVersion: putRecord(record) };
  }

  return {
    state,
    readPage,
    writeRecord,
    /** Stores a row without a condition or validation, as another version of the app might. */
    putRecord,
    listRecords: () => Object.keys(state.rowsById).map(getRecord),
    removeRecord(id) {
      delete state.rowsById[id];
    },
    /** Invalidates every cursor and cloudVersion that was handed out. */
    expireCursors() {
      state.generation += 1;
    },
    findParticipant: (userName) => state.participants.find(({ id }) => id === userName),
  };
}
