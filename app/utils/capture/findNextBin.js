/** Returns the first of `sortedBins` after `binId`, wrapping around, that has no photo yet. */
export function findNextBin(sortedBins, binId) {
  const index = sortedBins.findIndex((bin) => bin.id === binId);
  const otherBins = [...sortedBins.slice(index + 1), ...sortedBins.slice(0, Math.max(index, 0))];
  return otherBins.find((bin) => bin.photos.length === 0) ?? null;
}
