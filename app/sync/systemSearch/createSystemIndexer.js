import { buildSystemEntry, getFingerprint } from './systemEntries';
import { selectBinPath } from '../../store/selectors';
import { buildAnswerCatalog } from '../../utils/assistant/buildAnswerCatalog';
import { listRecentBins } from '../../utils/search/binLists';

/**
 * What the system's index holds. Every id that may be in it is listed, with a null fingerprint
 * while its entry is unconfirmed, so an interrupted update never leaves an entry unaccounted for.
 *
 * @typedef {{fingerprintsById: Record<string, string|null>, areAnswersCurrent: boolean}} IndexState
 */

/** Launchers show four shortcuts, and Find is one of them. */
const RECENT_SHORTCUT_COUNT = 3;

function listItemPaths(snapshot) {
  return listRecentBins(snapshot.bins, snapshot.bins.length).flatMap((bin) => {
    const binPath = selectBinPath(snapshot, bin);
    return bin.items.map((item) => ({ item, bin, ...binPath }));
  });
}

/**
 * Keeps system search, the launcher's shortcuts and the assistant's answers equal to a snapshot.
 * It sends only what differs from the stored IndexState. Whatever fails is logged and still
 * differs, so the next `updateIndex` retries it.
 */
export function createSystemIndexer({ systemSearch, assistant, logger }) {
  let state = null;
  let queue = Promise.resolve();
  let latestRequest = null;

  /** Resolves to whether `task` succeeded. */
  async function attemptTask(taskName, task) {
    try {
      await task();
      return true;
    } catch (error) {
      logger.warn(`${taskName} failed`, error);
      return false;
    }
  }

  /** Without a stored state the index may hold anything, so it starts again from empty. */
  async function loadState() {
    await attemptTask('systemSearch.readState', async () => {
      state = await systemSearch.readState();
    });
    if (state) return;
    await systemSearch.removeAllBins();
    state = { fingerprintsById: {}, areAnswersCurrent: false };
  }

  async function removeEntries(binIds) {
    for (const binId of binIds) {
      state.fingerprintsById[binId] = null;
      const isRemoved = await attemptTask(`removeBin(${binId})`, () =>
        systemSearch.removeBin(binId),
      );
      if (isRemoved) delete state.fingerprintsById[binId];
    }
  }

  async function addEntries(bins, snapshot, translator) {
    for (const bin of bins) {
      const entry = buildSystemEntry(snapshot, bin, translator);
      const isIndexed = await attemptTask(`indexBin(${bin.id})`, () =>
        systemSearch.indexBin(entry),
      );
      if (isIndexed) state.fingerprintsById[bin.id] = getFingerprint(snapshot, bin, translator);
    }
  }

  function saveAnswers(snapshot, { t }) {
    if (!assistant.isAvailable) return true;
    return attemptTask('assistant.saveAnswers', async () =>
      assistant.saveAnswers(await buildAnswerCatalog(listItemPaths(snapshot), t)),
    );
  }

  async function applySnapshot({ snapshot, translator }) {
    const shortcutEntries = listRecentBins(snapshot.bins, RECENT_SHORTCUT_COUNT).map((bin) =>
      buildSystemEntry(snapshot, bin, translator),
    );
    await attemptTask('setRecentBins', () => systemSearch.setRecentBins(shortcutEntries));

    if (!state) await loadState();
    const removedIds = Object.keys(state.fingerprintsById).filter(
      (id) => !snapshot.binsById.has(id),
    );
    const changedBins = snapshot.bins.filter(
      (bin) => state.fingerprintsById[bin.id] !== getFingerprint(snapshot, bin, translator),
    );
    if (removedIds.length + changedBins.length === 0 && state.areAnswersCurrent) return;

    // Removals come before the write, so that a full disk cannot keep a deleted bin searchable.
    state.areAnswersCurrent = false;
    await removeEntries(removedIds);
    for (const bin of changedBins) state.fingerprintsById[bin.id] = null;
    await systemSearch.writeState(state);

    await addEntries(changedBins, snapshot, translator);
    state.areAnswersCurrent = await saveAnswers(snapshot, translator);
    await systemSearch.writeState(state);
  }

  return {
    /** Never rejects. Updates run one at a time, and each applies the latest arguments. */
    updateIndex(snapshot, translator) {
      latestRequest = { snapshot, translator };
      queue = queue.then(() =>
        attemptTask('Updating the system index', () => applySnapshot(latestRequest)),
      );
      return queue;
    },
  };
}
