import { createContext, useContext, useEffect, useState, useSyncExternalStore } from 'react';

import { useServices } from './ServicesContext';
import { createInventoryStore } from '../store/createInventoryStore';

const InventoryContext = createContext(null);

/** Renders its children at once; the snapshot's status is 'loading' until the database is read. */
export function InventoryProvider({ children }) {
  const { database, clock, createId } = useServices();
  const [store] = useState(() => createInventoryStore({ database, clock, createId }));

  useEffect(() => {
    store.open();
  }, [store]);

  return <InventoryContext value={store}>{children}</InventoryContext>;
}

export function useInventoryStore() {
  return useContext(InventoryContext);
}

export function useSnapshot() {
  const store = useInventoryStore();
  return useSyncExternalStore(store.subscribe, store.getSnapshot);
}
