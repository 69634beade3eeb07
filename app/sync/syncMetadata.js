/**
 * What sync keeps in the store's metadata, so that it commits together with the rows.
 *
 * @typedef {object} PullState
 * @property {string|null} cursor
 * @property {boolean} isComplete Whether the read that began at a null cursor reached its end.
 *
 * @typedef {object} TrackedPhoto Outlives the record's `fileRef`, so that its files can be removed.
 * @property {string} zoneId
 * @property {string} id
 * @property {string} binId
 * @property {string} fileRef
 * @property {boolean} isInCloud Whether this device has uploaded or downloaded the file.
 *
 * @typedef {object} SyncNotice Something that the user must be told, kept until they were.
 * @property {string} id
 * @property {string} zoneId
 * @property {'ownEditHidden'|'remoteEditHidden'|'changesRejected'|'accessEnding'|'accessEnded'} kind
 * @property {string[]} [recordIds] The edited records that a deletion hides.
 * @property {ChangeDescription[]} [changes] The edits that the cloud did not get.
 */

export const ACCOUNT_ID_KEY = 'accountId';
export const LAST_SYNCED_AT_KEY = 'lastSyncedAt';
export const NOTICES_KEY = 'syncNotices';
export const TRACKED_PHOTOS_KEY = 'trackedPhotos';

export const INITIAL_PULL_STATE = { cursor: null, isComplete: false };
const EMPTY_LIST = [];

export const getPullStateKey = (zoneId) => `pullState ${zoneId}`;

export function getPullState(reader, zoneId) {
  return reader.getMetadata(getPullStateKey(zoneId)) ?? INITIAL_PULL_STATE;
}

export const listNotices = (reader) => reader.getMetadata(NOTICES_KEY) ?? EMPTY_LIST;
export const listTrackedPhotos = (reader) => reader.getMetadata(TRACKED_PHOTOS_KEY) ?? EMPTY_LIST;

export const findZone = (reader, zoneId) => reader.listZones().find(({ id }) => id === zoneId);

/** Whether access to the zone has ended, and it stays only until the user has seen its edits. */
export function isAccessEnding(reader, zoneId) {
  return listNotices(reader).some(
    (notice) => notice.kind === 'accessEnding' && notice.zoneId === zoneId,
  );
}

/** The zone record alone is nothing that the user entered. */
export function hasUserRecords(reader, zoneId) {
  return reader.listRecords(zoneId).some(({ type }) => type !== 'zone');
}
