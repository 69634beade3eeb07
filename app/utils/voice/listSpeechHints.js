import uniq from 'lodash/uniq';

import { listRecentBins } from '../search/binLists';

/** Apple's recognizer advises at most this many phrases. */
const MAX_HINT_COUNT = 100;

/** Returns the names in the most recently updated bins, for the recognizer to favour. */
export function listSpeechHints(bins) {
  const items = listRecentBins(bins, MAX_HINT_COUNT).flatMap((bin) => bin.items);
  return uniq(items.map((item) => item.name)).slice(0, MAX_HINT_COUNT);
}
