import { DEVICE_ERROR_CODES } from './cloudStore';
import { endZoneAccess, markSynced, putSharedZone } from './commands/zoneCommands';
import { syncZone } from './syncZone';
import { OWN_ZONE_ID } from '../utils/records/recordTypes';

/**
 * What the steps of one sync share.
 *
 * @typedef {object} SyncContext
 * @property {object} store The inventory store.
 * @property {CloudStore} cloudStore Bound to the device's account.
 * @property {PhotoStore} photoStore
 * @property {object} logger
 * @property {Set<string>} uploadedIds The records that this device has uploaded since its launch.
 * @property {(progress: SyncProgress) => void} onProgress
 */

async function updateZones({ store, cloudStore, photoStore }, cloudZones) {
  // Apple's terms let an app show the name of a share's owner, but not store it.
  const isOwnerNameTransient = cloudStore.provider === 'icloud';
  for (const zone of cloudZones) {
    if (zone.id !== OWN_ZONE_ID) await store.run(putSharedZone, { ...zone, isOwnerNameTransient });
  }
  for (const { id: zoneId } of store.reader.listZones()) {
    const isListed = zoneId === OWN_ZONE_ID || cloudZones.some(({ id }) => id === zoneId);
    if (!isListed) await store.run(endZoneAccess, { zoneId, photoStore });
  }
}

/**
 * Syncs the rows of every zone. One zone's failure does not stop the others.
 *
 * @param {SyncContext} context
 * @returns {Promise<{zoneId: string, error: Error|null}[]>}
 */
export async function syncZones(context) {
  const cloudZones = await context.cloudStore.listZones();
  await updateZones(context, cloudZones);

  const results = [];
  for (const { id: zoneId } of cloudZones) {
    try {
      await syncZone(context, zoneId);
      results.push({ zoneId, error: null });
    } catch (error) {
      if (DEVICE_ERROR_CODES.includes(error.code)) throw error;
      results.push({ zoneId, error });
    }
  }
  if (results.every(({ error }) => !error)) await context.store.run(markSynced);
  return results;
}
