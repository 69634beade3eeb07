import { createContext, useContext, useEffect, useState, useSyncExternalStore } from 'react';

import { useInventoryStore, useSnapshot } from './InventoryContext';
import { useServices } from './ServicesContext';
import { createDraftStore } from '../store/drafts/createDraftStore';

const EMPTY_DRAFT = { photos: [], edits: [] };

const DraftContext = createContext(null);

export function DraftProvider({ children }) {
  const services = useServices();
  const { reader } = useInventoryStore();
  const { status } = useSnapshot();
  const [draftStore] = useState(() => createDraftStore({ ...services, reader }));

  useEffect(() => {
    if (status === 'ready') draftStore.open();
  }, [draftStore, status]);

  return <DraftContext value={draftStore}>{children}</DraftContext>;
}

export function useDraftStore() {
  return useContext(DraftContext);
}

/** Returns the bin's `{ photos, edits }`, both empty when it has no Draft. */
export function useDraft(binId) {
  const draftStore = useDraftStore();
  return useSyncExternalStore(
    draftStore.subscribe,
    () => draftStore.getDraft(binId) ?? EMPTY_DRAFT,
  );
}
