import { File, Paths } from 'expo-file-system';
import { Platform } from 'react-native';

import * as appSearch from '../../modules/app-search';
import * as spotlight from '../../modules/spotlight';

/**
 * Core Spotlight on iOS; AppSearch and launcher shortcuts on Android.
 *
 * @typedef {object} SystemSearch
 * @property {(entry: SystemEntry) => Promise<void>} indexBin Adds or replaces the entry.
 * @property {(binId: string) => Promise<void>} removeBin Idempotent.
 * @property {() => Promise<void>} removeAllBins
 * @property {(entries: SystemEntry[]) => Promise<void>} setRecentBins The launcher's shortcuts.
 * @property {(listener: (binId: string) => void) => () => void} onOpen Reports each tapped entry,
 *   also the one that launched the app. On Android a tap arrives as a link instead.
 * @property {() => Promise<IndexState|null>} readState
 * @property {(state: IndexState) => Promise<void>} writeState
 */

function subscribeToOpenedEntries(listener) {
  function deliverOpenedEntry() {
    const binId = spotlight.takeOpenedEntryId();
    if (binId) listener(binId);
  }
  const subscription = spotlight.addOpenListener(deliverOpenedEntry);
  deliverOpenedEntry();
  return () => subscription.remove();
}

/** @returns {SystemSearch} */
export function createSystemSearch() {
  const isIos = Platform.OS === 'ios';
  const index = isIos ? spotlight : appSearch;
  // A backup holds neither the system's index nor the cache, so a restored phone indexes afresh.
  const stateFile = new File(Paths.cache, 'system-search.json');

  return {
    indexBin: index.putEntry,
    removeBin: index.removeEntry,
    removeAllBins: index.removeAllEntries,
    setRecentBins: isIos ? async () => {} : appSearch.setShortcuts,
    onOpen: isIos ? subscribeToOpenedEntries : () => () => {},
    readState: async () => (stateFile.exists ? JSON.parse(await stateFile.text()) : null),
    writeState: async (state) => stateFile.write(JSON.stringify(state)),
  };
}
