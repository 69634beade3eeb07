import debounce from 'lodash/debounce';

const WRITE_DEBOUNCE_MS = 400;
const MAX_WRITE_DELAY_MS = 3000;

/** A push notification can be dropped, so `onChange` alone is not enough. */
const POLL_INTERVAL_MS = 5 * 60 * 1000;

/**
 * Calls `runSync` once the store is ready, after a write, on a remote change, when the network or
 * the app's foreground state changes, and at intervals while `canPoll()`. Returns the function that
 * unsubscribes.
 */
export function subscribeToTriggers(services, { runSync, canPoll, onCommit }) {
  const { store, cloudStore, network, appState } = services;
  let snapshot = store.getSnapshot();

  function syncPendingRecords() {
    if (store.reader.countPendingRecords() > 0) runSync();
  }
  const syncAfterWrites = debounce(syncPendingRecords, WRITE_DEBOUNCE_MS, {
    maxWait: MAX_WRITE_DELAY_MS,
  });

  function handleCommit() {
    const previous = snapshot;
    snapshot = store.getSnapshot();
    const hasChangedFields = snapshot !== previous;
    onCommit({ hasChangedFields });
    if (!hasChangedFields) return;
    if (previous.status === 'ready') syncAfterWrites();
    else runSync();
  }

  const pollTimer = setInterval(() => {
    if (appState.isForeground() && canPoll()) runSync();
  }, POLL_INTERVAL_MS);

  const unsubscribers = [
    store.subscribe(handleCommit),
    cloudStore.onChange(runSync),
    network.onChange(runSync),
    appState.onChange(() => (appState.isForeground() ? runSync() : syncAfterWrites.flush())),
    syncAfterWrites.cancel,
    () => clearInterval(pollTimer),
  ];
  runSync();
  return () => unsubscribers.forEach((unsubscribe) => unsubscribe());
}
