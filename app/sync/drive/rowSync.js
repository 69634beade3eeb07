import { retryOnFileChange } from './driveErrors';
import { listPackIds } from './fileSet';
import {
  EMPTY_VERSION,
  getLatestVersion,
  includesVersion,
  readChangedRows,
} from './inventoryArchive';
import { createError } from '../../utils/errors/createError';

/**
 * A cursor is this object as JSON.
 *
 * @typedef {object} DriveCursor
 * @property {string} sinceVersion Every row up to this version has been read.
 * @property {string} [packIds] The zone's photo packs at the time of the read.
 * @property {string} [checksum] The file's checksum at `sinceVersion`.
 * @property {string} [untilVersion] Between pages: the file's version at the first page.
 * @property {number} [shardIndex] Between pages: the next shard.
 */
function parseCursor(cursor) {
  if (cursor === null) return { sinceVersion: EMPTY_VERSION };
  try {
    return { ...JSON.parse(cursor) };
  } catch (cause) {
    throw createError('CURSOR_EXPIRED', `Cursor ${cursor} is not JSON`, { cause });
  }
}

const joinPackIds = (file) => listPackIds(file).join();

function readPage(file, inventory, { sinceVersion, untilVersion, shardIndex = 0 }) {
  const latestVersion = getLatestVersion(inventory);
  const { rows, nextShardIndex } = readChangedRows(inventory, { sinceVersion, shardIndex });
  const buildPage = (cursor, hasMore) => ({
    records: rows,
    cursor: JSON.stringify({ ...cursor, packIds: joinPackIds(file) }),
    hasMore,
  });

  const endVersion = untilVersion ?? latestVersion;
  if (nextShardIndex !== null) {
    return buildPage({ sinceVersion, untilVersion: endVersion, shardIndex: nextShardIndex }, true);
  }
  // An upload between two pages may have changed a shard that was already read.
  if (endVersion !== latestVersion) return buildPage({ sinceVersion: endVersion }, true);
  return buildPage({ sinceVersion: endVersion, checksum: file.checksum }, false);
}

/** Returns the WriteResult of a record whose cloudVersion is not the stored row's, or null. */
function findRejection({ id, cloudVersion }, storedRow) {
  if (!storedRow) return cloudVersion === null ? null : { id, status: 'missing' };
  if (storedRow.cloudVersion === cloudVersion) return null;
  return { id, status: 'conflict', record: storedRow };
}

/**
 * CloudStore's `read` and `write`. The version of this device's last upload is stored until a read
 * finds it in the file. If it is absent, the file was replaced by an older one, and CURSOR_EXPIRED
 * makes the engine publish the lost rows again.
 */
export function createRowSync({ accountState, inventoryFiles, zones }) {
  const getUnreadVersion = (zoneId) => accountState.get().unreadVersions[zoneId];

  function setUnreadVersion(zoneId, version) {
    const { unreadVersions } = accountState.get();
    return accountState.update({ unreadVersions: { ...unreadVersions, [zoneId]: version } });
  }

  async function readOnce({ zoneId, cursor }) {
    const position = parseCursor(cursor);
    const file = await zones.takeListedInventoryFile(zoneId);
    // The engine then uploads this device's photos again, which refills a replaced pack.
    if (cursor !== null && position.packIds !== joinPackIds(file)) {
      throw createError('CURSOR_EXPIRED', `A photo pack of zone ${zoneId} was replaced`);
    }
    const unreadVersion = getUnreadVersion(zoneId);
    if (position.checksum === file.checksum && !unreadVersion) {
      return { records: [], cursor, hasMore: false };
    }

    const inventory = await inventoryFiles.loadInventory(file);
    const { sinceVersion, untilVersion } = position;
    const seenVersions = [
      sinceVersion,
      untilVersion ?? sinceVersion,
      unreadVersion ?? sinceVersion,
    ];
    if (cursor !== null && !seenVersions.every((version) => includesVersion(inventory, version))) {
      throw createError('CURSOR_EXPIRED', `The file's history lacks one of ${seenVersions}`);
    }

    const page = readPage(file, inventory, position);
    if (unreadVersion) await setUnreadVersion(zoneId, undefined);
    if (page.hasMore) zones.setListedInventoryFile(zoneId, file);
    return page;
  }

  async function writeOnce({ zoneId, records }) {
    const file = await zones.fetchInventoryFile(zoneId);
    if (!file.canEdit) throw createError('READ_ONLY', `The role in zone ${zoneId} is viewer`);

    const rejectionsById = new Map();
    const { previous, version } = await inventoryFiles.updateInventory(file, {
      records,
      selectRecord(record, storedRow) {
        const rejection = findRejection(record, storedRow);
        if (!rejection) return record;
        rejectionsById.set(record.id, rejection);
        return null;
      },
    });

    // A lost version stays stored, so that the next read still reports it.
    const isPreviousIntact = includesVersion(previous, getUnreadVersion(zoneId) ?? EMPTY_VERSION);
    if (version && isPreviousIntact) await setUnreadVersion(zoneId, version);
    return records.map(
      ({ id }) => rejectionsById.get(id) ?? { id, status: 'saved', cloudVersion: version },
    );
  }

  return {
    read: (request) => retryOnFileChange(() => readOnce(request)),
    write: (request) => retryOnFileChange(() => writeOnce(request)),
  };
}
