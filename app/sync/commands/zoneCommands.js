import isEqual from 'lodash/isEqual';

import { OWN_ZONE_ID } from '../../utils/records/recordTypes';
import { describeChange } from '../describeChange';
import {
  ACCOUNT_ID_KEY,
  findZone,
  getPullStateKey,
  INITIAL_PULL_STATE,
  isAccessEnding,
  LAST_SYNCED_AT_KEY,
} from '../syncMetadata';
import { updateNotices } from './noticeCommands';
import { markPhotosNotInCloud } from './photoCommands';

/** Adds or updates a shared zone that the cloud lists. */
export function putSharedZone(transaction, { id, role, ownerName }) {
  const zone = { id, role, ownerName };
  const current = findZone(transaction.reader, id);
  if (!current) transaction.setMetadata(getPullStateKey(id), INITIAL_PULL_STATE);
  if (!isEqual(zone, current)) transaction.putZone(zone);
  updateNotices(transaction, {
    isRemoved: ({ kind, zoneId }) =>
      zoneId === id && ['accessEnding', 'accessEnded'].includes(kind),
  });
}

export function makeZoneReadOnly(transaction, { zoneId }) {
  const zone = findZone(transaction.reader, zoneId);
  if (zone.role !== 'viewer') transaction.putZone({ ...zone, role: 'viewer' });
}

/** Removes a shared zone. One with unsent edits stays, read-only, until its notice is dismissed. */
export function endZoneAccess(transaction, { zoneId }) {
  const { reader } = transaction;
  if (isAccessEnding(reader, zoneId)) return;

  const { ownerName } = findZone(reader, zoneId);
  const changes = reader.listPendingRecords(zoneId).map((record) => describeChange(reader, record));
  if (changes.length > 0) makeZoneReadOnly(transaction, { zoneId });
  else transaction.removeZone(zoneId);

  const kind = changes.length > 0 ? 'accessEnding' : 'accessEnded';
  updateNotices(transaction, { added: [{ kind, zoneId, ownerName, changes }] });
}

export function removeSharedZone(transaction, { zoneId }) {
  transaction.removeZone(zoneId);
  updateNotices(transaction, { isRemoved: (notice) => notice.zoneId === zoneId });
}

/** Forgets what the cloud holds of the zones, so that the next pull compares every row. */
export function resetCloudState(transaction, { zoneIds }) {
  for (const zoneId of zoneIds) {
    transaction.setMetadata(getPullStateKey(zoneId), INITIAL_PULL_STATE);
    for (const record of transaction.reader.listRecords(zoneId)) {
      if (record.cloudVersion !== null) transaction.putRecord({ ...record, cloudVersion: null });
    }
  }
  markPhotosNotInCloud(transaction, { zoneIds });
}

/** Binds the device to `accountId`. Its records then merge into that account, or are removed. */
export function adoptAccount(transaction, { accountId, shouldKeepRecords }) {
  const zoneIds = transaction.reader.listZones().map(({ id }) => id);
  transaction.setMetadata(ACCOUNT_ID_KEY, accountId);
  transaction.setMetadata(LAST_SYNCED_AT_KEY, null);
  if (shouldKeepRecords) {
    resetCloudState(transaction, { zoneIds });
    return;
  }
  zoneIds.forEach((zoneId) => transaction.removeZone(zoneId));
  transaction.setMetadata(getPullStateKey(OWN_ZONE_ID), INITIAL_PULL_STATE);
  updateNotices(transaction, { isRemoved: () => true });
}

export function markSynced(transaction) {
  transaction.setMetadata(LAST_SYNCED_AT_KEY, transaction.now);
}
