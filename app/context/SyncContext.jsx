const idleEngine = { requestPhoto() {} };

export function SyncProvider({ children }) {
  return children;
}

export function useSyncEngine() {
  return idleEngine;
}
