export function useIsLookingForBins() {
  return false;
}
