import { randomUUID } from 'node:crypto';

import { createInventoryStore } from '../../app/store/createInventoryStore';
import { createSyncEngine } from '../../app/sync/createSyncEngine';
import { createFakeAppState, createFakeClock, createFakeLogger } from '../fakes/basicFakes';
import { createFakeDatabase } from '../fakes/createFakeDatabase';

/**
 * Adds a store and a sync engine, not started, to a HarnessDevice. Passing the result in again
 * restarts that device on the same database.
 */
export async function openSyncDevice(device) {
  const services = {
    appState: createFakeAppState(),
    clock: createFakeClock(),
    createId: randomUUID,
    database: createFakeDatabase(),
    logger: createFakeLogger(),
    ...device,
  };
  const store = createInventoryStore(services);
  store.setUnlocked(true);
  await store.open();
  const engine = createSyncEngine({ ...services, store });
  return { ...services, store, engine };
}

/** Syncs rows and then photos, on one device after another. */
export async function syncDevices(...devices) {
  for (const { engine } of devices) {
    await engine.syncNow();
    await engine.syncPhotos();
  }
}
