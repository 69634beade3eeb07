import isEqual from 'lodash/isEqual';

import { OWN_ZONE_ID, ZONE_RECORD_ID } from '../../utils/records/recordTypes';
import { describeChange } from '../describeChange';
import { listUnsentRecords } from '../listUnsentRecords';
import {
  ACCOUNT_ID_KEY,
  findZone,
  getPullState,
  getPullStateKey,
  INITIAL_PULL_STATE,
  isAccessEnding,
  LAST_SYNCED_AT_KEY,
} from '../syncMetadata';
import { updateNotices } from './noticeCommands';
import { markPhotosNotInCloud } from './photoCommands';

/** Adds or updates a shared zone that the cloud lists. */
export function putSharedZone(transaction, { id, role, ownerName, isOwnerNameTransient }) {
  const zone = { id, role, ownerName, isOwnerNameTransient };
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
export function endZoneAccess(transaction, { zoneId, photoStore }) {
  const { reader } = transaction;
  if (isAccessEnding(reader, zoneId)) return;

  const changes = listUnsentRecords({ reader, photoStore }, zoneId).map((record) =>
    describeChange(reader, record),
  );
  if (changes.length > 0) makeZoneReadOnly(transaction, { zoneId });
  else transaction.removeZone(zoneId);

  const kind = changes.length > 0 ? 'accessEnding' : 'accessEnded';
  updateNotices(transaction, { added: [{ kind, zoneId, changes }] });
}

export function removeSharedZone(transaction, { zoneId }) {
  transaction.removeZone(zoneId);
  updateNotices(transaction, { isRemoved: (notice) => notice.zoneId === zoneId });
}

function resetRowState(transaction, zoneId) {
  transaction.setMetadata(getPullStateKey(zoneId), INITIAL_PULL_STATE);
  for (const record of transaction.reader.listRecords(zoneId)) {
    if (record.cloudVersion !== null) transaction.putRecord({ ...record, cloudVersion: null });
  }
}

/** Forgets what the cloud holds of the zone, so that the next sync compares every row and photo. */
export function resetCloudState(transaction, { zoneId }) {
  resetRowState(transaction, zoneId);
  markPhotosNotInCloud(transaction, { zoneId });
}

/**
 * Ends the sync of an own zone that holds nothing of the user's and does not exist in the cloud.
 * Its zone record is queued again by the first read of a zone that does exist.
 */
export function skipEmptyOwnZone(transaction) {
  const { reader } = transaction;
  const pullState = { cursor: null, isComplete: true };
  if (!isEqual(getPullState(reader, OWN_ZONE_ID), pullState)) {
    transaction.setMetadata(getPullStateKey(OWN_ZONE_ID), pullState);
  }
  const record = reader.getRecord(OWN_ZONE_ID, ZONE_RECORD_ID);
  if (record && (record.isPending || record.cloudVersion !== null)) {
    transaction.putRecord({ ...record, cloudVersion: null, isPending: false });
  }
}

/** Binds the device to `accountId`. Its records then merge into that account, or are removed. */
export function adoptAccount(transaction, { accountId, shouldKeepRecords }) {
  const zoneIds = transaction.reader.listZones().map(({ id }) => id);
  transaction.setMetadata(ACCOUNT_ID_KEY, accountId);
  transaction.setMetadata(LAST_SYNCED_AT_KEY, null);
  if (shouldKeepRecords) {
    zoneIds.forEach((zoneId) => resetRowState(transaction, zoneId));
    // A shared zone's files stay in its owner's cloud, whichever account reads them.
    markPhotosNotInCloud(transaction, { zoneId: OWN_ZONE_ID });
    return;
  }
  zoneIds.forEach((zoneId) => transaction.removeZone(zoneId));
  transaction.setMetadata(getPullStateKey(OWN_ZONE_ID), INITIAL_PULL_STATE);
  updateNotices(transaction, { isRemoved: () => true });
}

export function markSynced(transaction) {
  transaction.setMetadata(LAST_SYNCED_AT_KEY, transaction.now);
}
