export function useBinLinks() {
  return undefined;
}
