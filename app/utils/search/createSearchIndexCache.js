import { updateSearchIndex } from './createSearchIndex';

/** Returns `getSearchIndex(bins)`, which builds the index at its first call and then updates it. */
export function createSearchIndexCache() {
  let indexedBins = null;
  let searchIndex = null;

  return function getSearchIndex(bins) {
    if (bins !== indexedBins) {
      searchIndex = updateSearchIndex(searchIndex, bins);
      indexedBins = bins;
    }
    return searchIndex;
  };
}
