import { createEmitter } from '../../app/utils/events/createEmitter';

/** Records `indexBin` and `removeBin` in `calls`. */
export function createFakeSystemSearch() {
  const openedEntries = createEmitter();
  const entriesById = new Map();
  let stateJson = null;

  const systemSearch = {
    entriesById,
    calls: [],
    recentEntries: [],
    tapEntry: openedEntries.emit,
    eraseState() {
      stateJson = null;
    },

    async indexBin(entry) {
      systemSearch.calls.push(['indexBin', entry.id]);
      entriesById.set(entry.id, entry);
    },
    async removeBin(binId) {
      systemSearch.calls.push(['removeBin', binId]);
      entriesById.delete(binId);
    },
    removeAllBins: async () => entriesById.clear(),
    async setRecentBins(entries) {
      systemSearch.recentEntries = entries;
    },
    onOpen: openedEntries.subscribe,
    readState: async () => JSON.parse(stateJson),
    async writeState(state) {
      stateJson = JSON.stringify(state);
    },
  };
  return systemSearch;
}
