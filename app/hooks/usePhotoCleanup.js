import debounce from 'lodash/debounce';
import { useEffect } from 'react';

import { useDraftStore } from '../context/DraftContext';
import { useInventoryStore } from '../context/InventoryContext';
import { useServices } from '../context/ServicesContext';
import { createPhotoCleaner } from '../store/drafts/createPhotoCleaner';

/** A pass reads every record, so it stays out of the commit that the user is waiting for. */
const CLEANUP_DELAY_MS = 500;
const MAX_CLEANUP_DELAY_MS = 5000;

/** Removes unreferenced photo files at launch and after commits. */
export function usePhotoCleanup() {
  const { photoStore, logger } = useServices();
  const store = useInventoryStore();
  const draftStore = useDraftStore();

  useEffect(() => {
    const cleaner = createPhotoCleaner({ reader: store.reader, draftStore, photoStore, logger });
    const scheduleCleanup = debounce(cleaner.removeOrphanedFiles, CLEANUP_DELAY_MS, {
      maxWait: MAX_CLEANUP_DELAY_MS,
    });
    const unsubscribe = store.subscribe(scheduleCleanup);
    cleaner.removeOrphanedFiles();
    return () => {
      unsubscribe();
      scheduleCleanup.cancel();
    };
  }, [store, draftStore, photoStore, logger]);
}
