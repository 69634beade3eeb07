/**
 * The user's personal cloud, as the sync engine and the sharing screens know it. An adapter
 * converts calls and errors only: queueing, merging, batching and backoff belong to the engine.
 * Zone ids are local: OWN_ZONE_ID for the user's zone, and an opaque string for a shared one.
 *
 * @typedef {object} CloudStore
 * @property {'icloud'|'drive'} provider
 * @property {number} maxBatchSize The most records in one `write`.
 * @property {'eager'|'onDemand'} photoDownloadMode Whether the engine fetches every missing photo
 *   after a sync, or only those that a screen asks for.
 * @property {() => Promise<CloudAccount>} getAccount
 * @property {() => Promise<CloudZone[]>} listZones Starts every sync. Always lists the own zone.
 *   A shared zone is left out only when access has certainly ended.
 * @property {() => Promise<void>} createOwnZone Idempotent.
 * @property {(request: {zoneId: string, cursor: string|null}) => Promise<CloudPage>} read
 * @property {(request: {zoneId: string, records: CloudRecord[]}) => Promise<WriteResult[]>} write
 *   Saves each record only if the cloud row still has its `cloudVersion` (null: no row exists).
 * @property {(listener: () => void) => () => void} onChange Reports that rows, zones or the
 *   account may have changed.
 * @property {(request: PhotoRequest) => Promise<PhotoResult[]>} uploadPhotos Sends files from the
 *   PhotoStore. Idempotent.
 * @property {(request: PhotoRequest) => Promise<PhotoResult[]>} downloadPhotos Saves files into the
 *   PhotoStore. PHOTO_MISSING means that the file has not been uploaded yet.
 * @property {(request: PhotoRequest) => Promise<void>} deletePhotos Idempotent.
 * @property {(request: ShareRequest) => Promise<{inviteUrl: string|null}>} share Invites to the own
 *   zone, which it creates when missing. iCloud presents the system's sharing sheet and returns no
 *   URL. Drive needs `emailAddress` and returns the join link for the caller to send.
 * @property {() => Promise<Participant[]>} listParticipants Members of the own zone, without the owner.
 * @property {(request: {participantId: string, role: Role}) => Promise<void>} setParticipantRole
 * @property {(request: {participantId: string}) => Promise<void>} removeParticipant
 * @property {(request: {zoneId: string}) => Promise<void>} leaveZone
 * @property {DriveConnection|null} connection Null for iCloud, which follows the system account.
 *
 * @typedef {'editor'|'viewer'} Role
 * @typedef {{status: 'available'|'signedOut', accountId: string|null}} CloudAccount
 * @typedef {{id: string, role: 'owner'|Role, ownerName: string|null}} CloudZone
 * @typedef {{id, type, fields, timestamps, cloudVersion: string|null}} CloudRecord
 * @typedef {{role: Role, title: string, emailAddress?: string}} ShareRequest
 * @typedef {{id: string, name: string|null, role: Role, status: 'invited'|'accepted'|null}} Participant
 *   `status` is null on Drive, which cannot tell.
 * @typedef {{zoneId: string, photos: {id: string, binId: string, fileRef: string}[]}} PhotoRequest
 * @typedef {{id: string, code: string|null}} PhotoResult `code` is null on success.
 *
 * @typedef {object} CloudPage
 * @property {CloudRecord[]} records Changed since `cursor`; all rows when it is null. Unvalidated:
 *   a row that cannot be decoded arrives as `{ id }`.
 * @property {string} cursor
 * @property {boolean} hasMore
 *
 * @typedef {{id: string, status: 'saved', cloudVersion: string}
 *   | {id: string, status: 'conflict', record: CloudRecord}
 *   | {id: string, status: 'missing'}
 *   | {id: string, status: 'failed', code: string, retryAfterMs?: number}} WriteResult
 *   'missing' means that the record had a `cloudVersion` and the cloud has no such row.
 *
 * Any call may reject with an Error whose `code` is one of these, and a failed WriteResult or
 * PhotoResult carries one too:
 *
 * - OFFLINE, CLOUD_UNAVAILABLE: transient. The write may or may not have been applied.
 * - RATE_LIMITED: transient, with an optional `retryAfterMs`.
 * - BATCH_TOO_LARGE: send fewer records.
 * - CURSOR_EXPIRED: read from a null cursor, then upload every local row that the cloud lacks.
 * - SIGNED_OUT: wait for `onChange`.
 * - STORAGE_FULL: the zone owner's storage is full.
 * - READ_ONLY: the user's role is viewer.
 * - ZONE_MISSING: the own zone does not exist; create it and upload every row.
 * - ZONE_DELETED_BY_USER: the user erased the own zone; ask before creating it again.
 * - ACCESS_REVOKED: access to a shared zone has ended.
 * - ACCESS_UNCONFIRMED: a shared zone is unreachable until the user picks its files again or leaves.
 * - CLOUD_DATA_UNREADABLE, CLOUD_DATA_TOO_NEW: the zone is left untouched.
 * - CANCELLED: the user dismissed a system dialog.
 * - INVITE_REJECTED, SHARING_RATE_LIMITED: `share` refused the address, or too many invitations.
 *
 * @typedef {object} DriveConnection
 * @property {() => Promise<void>} connect Asks the user to authorize; `onChange` follows.
 * @property {() => Promise<string|null>} getEmailAddress The connected address; null when there is none.
 * @property {() => Promise<void>} disconnect Stops all requests and keeps the grants.
 * @property {(inviteUrl: string) => Promise<void>} joinZone Runs the Picker for an invitation.
 * @property {(request: {zoneId: string}) => Promise<void>} confirmZoneAccess Runs the Picker again.
 */

/**
 * After one of these, a request for another zone would fail too. The engine raises the last two
 * itself (see openAccount.js).
 */
export const DEVICE_ERROR_CODES = [
  'OFFLINE',
  'RATE_LIMITED',
  'SIGNED_OUT',
  'ACCOUNT_CHANGED',
  'SYNC_STOPPED',
];
