export function usePhotoCleanup() {
  return undefined;
}
