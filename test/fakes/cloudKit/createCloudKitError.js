import { createError } from '../../../app/utils/errors/createError';

/** Returns a CloudKitError (see modules/cloud-kit/index.js). */
export function createCloudKitError(code, properties) {
  return createError(code, `CKError ${code}`, properties);
}
