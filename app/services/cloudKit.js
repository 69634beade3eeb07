import * as cloudKit from '../../modules/cloud-kit';
import { createCloudKitStore } from '../sync/cloudKit/createCloudKitStore';

/** Returns the CloudStore (see sync/cloudStore.js) of the device's iCloud account. iOS only. */
export function createNativeCloudKitStore({ logger, photoStore }) {
  return createCloudKitStore({ cloudKit, logger, photoStore });
}
