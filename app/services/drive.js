import { fetch } from 'expo/fetch';

import * as authorizer from '../../modules/drive-authorization';
import { createDriveStore } from '../sync/drive/createDriveStore';

const GOOGLE_API_URL = 'https://www.googleapis.com';

/** Returns the CloudStore over Google Drive. Expo's fetch moves bytes without a base64 copy. */
export function createNativeDriveStore(services) {
  return createDriveStore({ ...services, authorizer, baseUrl: GOOGLE_API_URL, fetch });
}
