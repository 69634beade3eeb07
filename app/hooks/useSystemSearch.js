export function useSystemSearch() {
  return undefined;
}
