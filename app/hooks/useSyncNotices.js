export function useSyncNotices() {
  return undefined;
}
