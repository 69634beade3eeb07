import { buildInventory } from './buildInventory';
import { createRecordIndex } from './createRecordIndex';
import { createTransaction, isChangeSetEmpty } from './createTransaction';
import { migrateDatabase } from './migrations';
import { readDatabase, writeChangeSet } from './persistence';
import { createSerialQueue } from '../utils/async/createSerialQueue';
import { createError } from '../utils/errors/createError';
import { createEmitter } from '../utils/events/createEmitter';
import { getParentId } from '../utils/records/recordTypes';

/**
 * An Inventory (see buildInventory.js) with the state of the store.
 *
 * @typedef {Inventory & {status: 'loading'|'ready'|'failed', error: Error|null}} Snapshot
 */

/** Returns the ids of the records whose fields change, and of their old and new parents. */
function findAffectedIds(reader, changeSet) {
  const affectedIds = new Set();
  const addRecord = (record) => affectedIds.add(record.id).add(getParentId(record));

  changeSet.removedRecords.forEach(addRecord);
  for (const record of changeSet.records) {
    const previous = reader.getRecord(record.zoneId, record.id);
    if (previous?.fields === record.fields) continue;
    if (previous) addRecord(previous);
    addRecord(record);
  }
  return affectedIds;
}

/**
 * The single owner of the inventory database. A command is a synchronous function
 * `(transaction, input) => result`. Commands run one at a time, after `open`, and the snapshot
 * changes only once their writes are committed.
 */
export function createInventoryStore({ database, clock, createId }) {
  const { reader, applyChangeSet } = createRecordIndex();
  const commits = createEmitter();
  const enqueueTask = createSerialQueue();
  let snapshot = { ...buildInventory(reader), status: 'loading', error: null };
  let connection = null;
  let isUnlocked = false;

  function publishSnapshot(changes) {
    if (changes) snapshot = { ...snapshot, ...changes };
    commits.emit();
  }

  async function loadDatabase() {
    try {
      connection = await database.open();
      await migrateDatabase(connection);
      applyChangeSet(await readDatabase(connection));
      publishSnapshot({ ...buildInventory(reader), status: 'ready', error: null });
    } catch (cause) {
      const code = cause.code === 'DATABASE_TOO_NEW' ? cause.code : 'DATABASE_UNREADABLE';
      const error = createError(code, `Opening the database failed: ${cause.message}`, { cause });
      publishSnapshot({ status: 'failed', error });
    }
  }

  async function commitChangeSet(changeSet) {
    try {
      await writeChangeSet(connection, changeSet);
    } catch (cause) {
      throw createError('WRITE_FAILED', `The transaction failed: ${cause.message}`, { cause });
    }

    const affectedIds = findAffectedIds(reader, changeSet);
    const hasZoneChanges = changeSet.zones.length + changeSet.removedZoneIds.length > 0;
    applyChangeSet(changeSet);
    if (affectedIds.size === 0 && !hasZoneChanges) {
      publishSnapshot(null);
      return;
    }
    const reusableBinsById = new Map(hasZoneChanges ? [] : snapshot.binsById);
    affectedIds.forEach((id) => reusableBinsById.delete(id));
    publishSnapshot(buildInventory(reader, reusableBinsById));
  }

  async function runCommand(command, input) {
    if (snapshot.status !== 'ready') {
      throw createError('DATABASE_UNREADABLE', `Store status is ${snapshot.status}, not ready`);
    }
    const context = { reader, snapshot, now: clock.getTime(), createId, isUnlocked };
    const { transaction, getChangeSet } = createTransaction(context);
    const result = command(transaction, input);
    const changeSet = getChangeSet();
    if (!isChangeSetEmpty(changeSet)) await commitChangeSet(changeSet);
    return result;
  }

  return {
    reader,
    /** Never rejects: a failure becomes the snapshot's `status` and `error`. */
    open: () => enqueueTask(loadDatabase),
    run: (command, input) => enqueueTask(() => runCommand(command, input)),
    getSnapshot: () => snapshot,
    /** Calls `listener` after every commit, also when the snapshot keeps its identity. */
    subscribe: commits.subscribe,
    /** Sets the entitlement that lifts the free limit in the user's own zone. */
    setUnlocked(value) {
      isUnlocked = value;
    },
  };
}
