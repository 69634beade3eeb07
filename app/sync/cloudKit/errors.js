import { createError } from '../../utils/errors/createError';
import { OWN_ZONE_ID } from '../../utils/records/recordTypes';

/** These say nothing about the request itself, so the same request can succeed later. */
const TEMPORARY_CODES = {
  accountTemporarilyUnavailable: 'SIGNED_OUT',
  batchRequestFailed: 'CLOUD_UNAVAILABLE',
  managedAccountRestricted: 'SIGNED_OUT',
  networkFailure: 'OFFLINE',
  networkUnavailable: 'OFFLINE',
  notAuthenticated: 'SIGNED_OUT',
  requestRateLimited: 'RATE_LIMITED',
  serverResponseLost: 'CLOUD_UNAVAILABLE',
  serviceUnavailable: 'RATE_LIMITED',
  zoneBusy: 'RATE_LIMITED',
};

const COMMON_CODES = {
  ...TEMPORARY_CODES,
  assetFileNotFound: 'PHOTO_MISSING',
  changeTokenExpired: 'CURSOR_EXPIRED',
  limitExceeded: 'BATCH_TOO_LARGE',
  quotaExceeded: 'STORAGE_FULL',
  tooManyParticipants: 'SHARING_RATE_LIMITED',
};

const OWN_ZONE_CODES = {
  ...COMMON_CODES,
  userDeletedZone: 'ZONE_DELETED_BY_USER',
  zoneNotFound: 'ZONE_MISSING',
};

const SHARED_ZONE_CODES = {
  ...COMMON_CODES,
  permissionFailure: 'READ_ONLY',
  userDeletedZone: 'ACCESS_REVOKED',
  zoneNotFound: 'ACCESS_REVOKED',
};

export const isTemporaryError = ({ code }) => code in TEMPORARY_CODES;

/** For `catch`: resolves to null when the record or its zone does not exist, and rethrows anything else. */
export function ignoreAbsence(error) {
  if (['unknownItem', 'userDeletedZone', 'zoneNotFound'].includes(error.code)) return null;
  throw error;
}

/**
 * Returns the CloudStore `code` and `retryAfterMs` of a CloudKitError. An unlisted error becomes
 * CLOUD_UNAVAILABLE, which keeps the queue.
 */
export function describeFailure({ code, retryAfterSeconds }, zoneId) {
  const codes = zoneId === OWN_ZONE_ID ? OWN_ZONE_CODES : SHARED_ZONE_CODES;
  const failure = { code: codes[code] ?? 'CLOUD_UNAVAILABLE' };
  return retryAfterSeconds ? { ...failure, retryAfterMs: retryAfterSeconds * 1000 } : failure;
}

export function toCloudStoreError(cause, zoneId) {
  const { code, ...properties } = describeFailure(cause, zoneId);
  const message = `CloudKit failed with ${cause.code} in zone ${zoneId}: ${cause.message}`;
  return createError(code, message, { ...properties, cause });
}
