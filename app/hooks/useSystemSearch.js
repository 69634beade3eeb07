import { useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent, useState } from 'react';

import { useIsForeground } from './useAppState';
import { useIncomingUrls } from './useIncomingUrls';
import { useOpenBinLink } from './useOpenBinLink';
import { useSnapshot } from '../context/InventoryContext';
import { useServices } from '../context/ServicesContext';
import { useTranslation } from '../context/TranslationContext';
import { showFind } from '../navigation/actions';
import { createSystemIndexer } from '../sync/systemSearch/createSystemIndexer';
import { buildBinLink } from '../utils/links/binLinks';
import { parseFindLink } from '../utils/search/findLinks';
import { extractItemQuery } from '../utils/voice/extractItemQuery';

/** Keeps indexing clear of the launch, and folds a burst of saves into one update. */
const INDEX_DELAY_MS = 2000;

function useSystemIndexUpdates() {
  const services = useServices();
  const snapshot = useSnapshot();
  const translator = useTranslation();
  const isForeground = useIsForeground();
  const [indexer] = useState(() => createSystemIndexer(services));

  useEffect(() => {
    const updateIndex = () => indexer.updateIndex(snapshot, translator);
    // Timers stop in the background, which is when the user can reach the system's search.
    if (!isForeground) {
      updateIndex();
      return undefined;
    }
    const timer = setTimeout(updateIndex, INDEX_DELAY_MS);
    return () => clearTimeout(timer);
  }, [indexer, isForeground, snapshot, translator]);
}

function useOpenedEntries() {
  const { systemSearch } = useServices();
  const openBinLink = useOpenBinLink();
  const handleOpen = useEffectEvent((binId) => openBinLink(buildBinLink(binId)));
  useEffect(() => systemSearch.onOpen((binId) => handleOpen(binId)), [systemSearch]);
}

function useFindLinks() {
  const navigation = useNavigation();
  useIncomingUrls((url) => {
    const link = parseFindLink(url);
    if (link) showFind(navigation, { query: extractItemQuery(link.query) });
  });
}

/** Publishes the inventory to the system's search and assistant, and opens what they link to. */
export function useSystemSearch() {
  useSystemIndexUpdates();
  useOpenedEntries();
  useFindLinks();
}
