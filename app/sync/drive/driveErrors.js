import { createError } from '../../utils/errors/createError';

/** Codes that the adapter handles itself, or converts to a code of the CloudStore contract. */
export const FILE_NOT_FOUND = 'FILE_NOT_FOUND';
export const FILE_CHANGED = 'FILE_CHANGED';
export const FILE_EXISTS = 'FILE_EXISTS';
export const FORBIDDEN = 'FORBIDDEN';

const MAX_ATTEMPT_COUNT = 5;

const CODE_BY_REASON = new Map([
  ['appNotAuthorizedToFile', FILE_NOT_FOUND],
  ['dailyLimitExceeded', 'RATE_LIMITED'],
  ['domainPolicy', 'DRIVE_BLOCKED'],
  ['insufficientFilePermissions', 'READ_ONLY'],
  ['invalidSharingRequest', 'INVITE_REJECTED'],
  ['quotaExceeded', 'STORAGE_FULL'],
  ['rateLimitExceeded', 'RATE_LIMITED'],
  ['sharingRateLimitExceeded', 'SHARING_RATE_LIMITED'],
  ['storageQuotaExceeded', 'STORAGE_FULL'],
  ['userRateLimitExceeded', 'RATE_LIMITED'],
]);

const CODE_BY_STATUS = new Map([
  [401, 'SIGNED_OUT'],
  [403, FORBIDDEN],
  [404, FILE_NOT_FOUND],
  [409, FILE_EXISTS],
  [412, FILE_CHANGED],
  [416, FILE_CHANGED],
  [429, 'RATE_LIMITED'],
]);

/** A gateway's error page is not JSON, and has no reason. */
function parseReason(bodyText) {
  try {
    return JSON.parse(bodyText).error.errors[0].reason;
  } catch {
    return null;
  }
}

export function createResponseError({ method, status, retryAfter, bodyText }) {
  const reason = parseReason(bodyText);
  const code = CODE_BY_REASON.get(reason) ?? CODE_BY_STATUS.get(status) ?? 'CLOUD_UNAVAILABLE';
  const retryAfterMs = Number(retryAfter) * 1000 || undefined;
  const message = `Drive answered ${method} with status ${status} and reason ${reason}`;
  return createError(code, message, { status, retryAfterMs });
}

/** Resolves to the result of `promise`, or to null when it rejects with one of `codes`. */
export async function ignoreErrorCodes(codes, promise) {
  try {
    return await promise;
  } catch (error) {
    if (codes.includes(error.code)) return null;
    throw error;
  }
}

export const ignoreNotFound = (promise) => ignoreErrorCodes([FILE_NOT_FOUND], promise);

/** Runs `task` again at once whenever another device changed the file that it was using. */
export async function retryOnFileChange(task) {
  for (let attempt = 1; ; attempt += 1) {
    try {
      return await task();
    } catch (cause) {
      if (cause.code !== FILE_CHANGED) throw cause;
      if (attempt === MAX_ATTEMPT_COUNT) {
        const message = `The file changed during each of ${MAX_ATTEMPT_COUNT} attempts`;
        throw createError('CLOUD_UNAVAILABLE', message, { cause });
      }
    }
  }
}
