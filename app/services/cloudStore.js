import { Platform } from 'react-native';

import { createNativeCloudKitStore } from './cloudKit';
import { createNativeDriveStore } from './drive';

/** Returns the platform's CloudStore (see sync/cloudStore.js). */
export function createCloudStore(services) {
  return Platform.OS === 'ios'
    ? createNativeCloudKitStore(services)
    : createNativeDriveStore(services);
}
