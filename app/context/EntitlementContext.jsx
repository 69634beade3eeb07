import { createContext, useContext, useEffect, useState, useSyncExternalStore } from 'react';

import { useInventoryStore, useSnapshot } from './InventoryContext';
import { useServices } from './ServicesContext';
import { useForegroundEffect } from '../hooks/useAppState';
import { recordOwnerUnlock } from '../store/commands/unlockCommands';
import { createEntitlementStore } from '../store/createEntitlementStore';
import { selectZone } from '../store/selectors';
import { OWN_ZONE_ID } from '../utils/records/recordTypes';

const EntitlementContext = createContext(null);

/** Runs again after each answer from the store, and when a sync changes the zone record. */
function useOwnerUnlockRecord(entitlementStore) {
  const { logger } = useServices();
  const inventoryStore = useInventoryStore();
  const entitlement = useSyncExternalStore(entitlementStore.subscribe, entitlementStore.getState);
  const snapshot = useSnapshot();
  const isReady = snapshot.status === 'ready';
  const isZoneUnlocked = selectZone(snapshot, OWN_ZONE_ID).isUnlocked;

  useEffect(() => {
    if (!isReady || !entitlement.isVerified) return;
    inventoryStore
      .run(recordOwnerUnlock, { isUnlocked: entitlement.unlocked })
      .catch((error) => logger.warn('Writing isUnlocked to the zone record failed', error));
  }, [entitlement, inventoryStore, isReady, isZoneUnlocked, logger]);
}

export function EntitlementProvider({ children }) {
  const services = useServices();
  const inventoryStore = useInventoryStore();
  const [store] = useState(() => createEntitlementStore({ ...services, inventoryStore }));

  useEffect(() => store.start(), [store]);
  useForegroundEffect(store.refresh);
  useOwnerUnlockRecord(store);

  return <EntitlementContext value={store}>{children}</EntitlementContext>;
}

/** Returns the EntitlementState with `buy` and `restore` (see createEntitlementStore.js). */
export function useEntitlement() {
  const { subscribe, getState, buy, restore } = useContext(EntitlementContext);
  return { ...useSyncExternalStore(subscribe, getState), buy, restore };
}
