import { useSyncExternalStore } from 'react';

import { useSyncEngine } from '../context/SyncContext';

/** True until a signed-in device's first pull ends, unless it is offline or the pull fails. */
export function useIsLookingForBins() {
  const syncEngine = useSyncEngine();
  return useSyncExternalStore(
    syncEngine.subscribe,
    () => syncEngine.getStatus().isFirstPullRunning,
  );
}
