import { gunzipSync, gzipSync, strFromU8, strToU8 } from 'fflate';
import groupBy from 'lodash/groupBy';

import { createUnreadableError, decodeArchive } from './archive';
import { getBucketIndex } from './getBucketIndex';
import { yieldToEventLoop } from '../../utils/async/yieldToEventLoop';

// The inventory file is an Archive of gzipped shards of rows, so that an edit compresses one shard
// and a read decompresses only those that changed. Each upload has a version, `<sequence>.<nonce>`,
// which becomes the cloudVersion of the rows that it saves.
const SHARD_COUNT = 128;
const MAX_HISTORY_LENGTH = 500;
const PAGE_ROW_COUNT = 500;
const VERSION_PATTERN = /^\d+\.\w+$/;

export const EMPTY_VERSION = '0.empty';

const getSequence = (version) => parseInt(version, 10);
const isVersion = (value) => typeof value === 'string' && VERSION_PATTERN.test(value);

/**
 * Returns an Archive whose metadata has `history`, the versions of the latest uploads in order,
 * and `shardSequences`, the sequence of each shard's last change.
 */
export function decodeInventory(bytes) {
  const archive = decodeArchive(bytes);
  if (bytes.length === 0) return { ...archive, metadata: { history: [], shardSequences: {} } };

  const { history, shardSequences } = archive.metadata;
  const hasSequence = (shardName) => Number.isInteger(shardSequences?.[shardName]);
  if (!Array.isArray(history) || !history.every(isVersion)) {
    throw createUnreadableError('The header has no valid history');
  }
  if (!shardSequences || !Array.from(archive.entries.keys()).every(hasSequence)) {
    throw createUnreadableError('The header has no sequence for a shard');
  }
  return archive;
}

export function getLatestVersion(inventory) {
  return inventory.metadata.history.at(-1) ?? EMPTY_VERSION;
}

/** False when the upload was overwritten, belongs to another file, or is too old to be listed. */
export function includesVersion(inventory, version) {
  return version === EMPTY_VERSION || inventory.metadata.history.includes(version);
}

function decodeShard(inventory, shardName) {
  const bytes = inventory.entries.get(shardName);
  if (!bytes) return new Map();
  try {
    return new Map(JSON.parse(strFromU8(gunzipSync(bytes))).map((row) => [row.id, row]));
  } catch (cause) {
    throw createUnreadableError(`Shard ${shardName} is not a gzipped array of rows`, cause);
  }
}

function encodeShard(rowsById) {
  return gzipSync(strToU8(JSON.stringify(Array.from(rowsById.values()))), { mtime: 0 });
}

/**
 * Returns the `rows` saved after `sinceVersion` in the shards from `shardIndex` on, about a page
 * of them, and `nextShardIndex`, which is null after the last shard.
 */
export function readChangedRows(inventory, { sinceVersion, shardIndex }) {
  const sinceSequence = getSequence(sinceVersion);
  const isChanged = (row) => !(getSequence(row.cloudVersion) <= sinceSequence);
  const rows = [];
  for (let index = shardIndex; index < SHARD_COUNT; index += 1) {
    if (rows.length >= PAGE_ROW_COUNT) return { rows, nextShardIndex: index };
    if (inventory.metadata.shardSequences[index] > sinceSequence) {
      rows.push(...Array.from(decodeShard(inventory, String(index)).values()).filter(isChanged));
    }
  }
  return { rows, nextShardIndex: null };
}

export function readAllRows(inventory) {
  return Array.from(inventory.entries.keys()).flatMap((shardName) =>
    Array.from(decodeShard(inventory, shardName).values()),
  );
}

export function createNextVersion(inventory, nonce) {
  return `${getSequence(getLatestVersion(inventory)) + 1}.${nonce}`;
}

/**
 * Resolves to a copy of `inventory` at `version`, or to `inventory` itself when nothing is saved.
 * `selectRecord(record, storedRow)` returns the record to save under that id, or null.
 */
export async function saveRows(inventory, { records, version, selectRecord }) {
  const entries = new Map(inventory.entries);
  const changedSequences = {};
  const recordsByShard = groupBy(records, ({ id }) => getBucketIndex(id, SHARD_COUNT));

  for (const [shardName, shardRecords] of Object.entries(recordsByShard)) {
    const rowsById = decodeShard(inventory, shardName);
    for (const record of shardRecords) {
      const selected = selectRecord(record, rowsById.get(record.id));
      if (!selected) continue;
      const { id, type, fields, timestamps } = selected;
      rowsById.set(id, { id, type, fields, timestamps, cloudVersion: version });
      changedSequences[shardName] = getSequence(version);
    }
    if (shardName in changedSequences) entries.set(shardName, encodeShard(rowsById));
    // Compressing a whole inventory takes seconds on the JavaScript thread.
    if (records.length > PAGE_ROW_COUNT) await yieldToEventLoop();
  }
  if (Object.keys(changedSequences).length === 0) return inventory;

  const { metadata } = inventory;
  const history = [...metadata.history, version].slice(-MAX_HISTORY_LENGTH);
  const shardSequences = { ...metadata.shardSequences, ...changedSequences };
  return { metadata: { ...metadata, history, shardSequences }, entries };
}
