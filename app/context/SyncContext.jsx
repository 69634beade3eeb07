import { createContext, useContext, useEffect, useState, useSyncExternalStore } from 'react';

import { useInventoryStore } from './InventoryContext';
import { useServices } from './ServicesContext';
import { createSyncEngine } from '../sync/createSyncEngine';

const SyncContext = createContext(null);

export function SyncProvider({ children }) {
  const { appState, cloudStore, logger, network, photoStore } = useServices();
  const store = useInventoryStore();
  const [syncEngine] = useState(() =>
    createSyncEngine({ store, appState, cloudStore, logger, network, photoStore }),
  );

  useEffect(() => syncEngine.start(), [syncEngine]);

  return <SyncContext value={syncEngine}>{children}</SyncContext>;
}

export function useSyncEngine() {
  return useContext(SyncContext);
}

/** Returns the SyncStatus (see sync/buildSyncStatus.js). */
export function useSyncStatus() {
  const syncEngine = useSyncEngine();
  return useSyncExternalStore(syncEngine.subscribe, syncEngine.getStatus);
}
