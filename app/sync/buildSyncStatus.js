import partition from 'lodash/partition';
import sumBy from 'lodash/sumBy';
import union from 'lodash/union';

import { getPullState, isAccessEnding, LAST_SYNCED_AT_KEY } from './syncMetadata';

/**
 * @typedef {{direction: 'upload'|'download', count: number, totalCount: number|null}} SyncProgress
 *
 * @typedef {object} SyncStatus
 * @property {'starting'|'signedOut'|'accountChanged'|'offline'|'syncing'|'upToDate'|'storageFull'
 *   |'zoneDeleted'|'accessUnconfirmed'|'failed'} state
 * @property {string|null} errorCode
 * @property {string|null} errorZoneId Null when the failure is not one zone's.
 * @property {number} pendingCount The records that wait for upload.
 * @property {number} photoUploadCount
 * @property {SyncProgress|null} progress Set while many rows transfer, as in a first sync.
 * @property {number|null} lastSyncedAt
 * @property {boolean} isFirstPullRunning
 * @property {string[]} unconfirmedZoneIds The zones that answered ACCESS_UNCONFIRMED.
 */

const STATES_BY_ERROR_CODE = {
  SIGNED_OUT: 'signedOut',
  ACCOUNT_CHANGED: 'accountChanged',
  OFFLINE: 'offline',
  STORAGE_FULL: 'storageFull',
  ZONE_DELETED_BY_USER: 'zoneDeleted',
  ACCESS_UNCONFIRMED: 'accessUnconfirmed',
};

const ACCOUNT_STATES = ['signedOut', 'accountChanged'];

function getState({ activity, error, isOnline, hasWork }) {
  const errorState = error && (STATES_BY_ERROR_CODE[error.code] ?? 'failed');
  if (ACCOUNT_STATES.includes(errorState)) return errorState;
  if (!activity.hasAccount && !error) return 'starting';
  if (!isOnline) return 'offline';
  return errorState ?? (hasWork ? 'syncing' : 'upToDate');
}

/**
 * A check that finds nothing new leaves the state 'upToDate', so that it does not flicker.
 *
 * @param {{reader: RecordReader, isOnline: boolean, activity: object}} input `activity` is what the
 *   engine holds in memory.
 * @returns {SyncStatus}
 */
export function buildSyncStatus({ reader, isOnline, activity }) {
  const { progress, photoUploadCount, photoError } = activity;
  const zoneIds = reader.listZones().map(({ id }) => id);
  const [endingZoneIds, activeZoneIds] = partition(zoneIds, (id) => isAccessEnding(reader, id));
  const pendingCount =
    reader.countPendingRecords() -
    sumBy(endingZoneIds, (zoneId) => reader.listPendingRecords(zoneId).length);
  const isPullIncomplete = activeZoneIds.some((id) => !getPullState(reader, id).isComplete);

  const error = activity.recordError ?? photoError;
  const hasTransfers = pendingCount + photoUploadCount > 0 || progress !== null;
  const hasWork = !activity.hasSynced || isPullIncomplete || hasTransfers;
  const state = getState({ activity, error, isOnline, hasWork });

  return {
    state,
    errorCode: error ? (error.code ?? 'UNKNOWN') : null,
    errorZoneId: error?.zoneId ?? null,
    pendingCount,
    photoUploadCount,
    progress,
    lastSyncedAt: reader.getMetadata(LAST_SYNCED_AT_KEY),
    isFirstPullRunning: state === 'syncing' && isPullIncomplete,
    unconfirmedZoneIds: union(
      activity.unconfirmedZoneIds,
      photoError?.code === 'ACCESS_UNCONFIRMED' ? [photoError.zoneId] : [],
    ),
  };
}
