import { useIsFocused } from '@react-navigation/native';
import { useEffect, useMemo, useState } from 'react';

import { useSnapshot } from '../context/InventoryContext';
import { MOTION_DURATION_MS } from '../theme';
import { createSearchIndexCache } from '../utils/search/createSearchIndexCache';
import { searchInventory } from '../utils/search/searchInventory';

/** Returns searchInventory's results for `query` in the current snapshot. */
export function useSearchResults(query) {
  const { bins } = useSnapshot();
  const isFocused = useIsFocused();
  const [getSearchIndex] = useState(createSearchIndexCache);

  // The index is built once the screen has appeared, which is usually before the first keystroke.
  useEffect(() => {
    if (!isFocused) return undefined;
    const timer = setTimeout(() => getSearchIndex(bins), MOTION_DURATION_MS);
    return () => clearTimeout(timer);
  }, [bins, getSearchIndex, isFocused]);

  return useMemo(
    () => (query ? searchInventory(getSearchIndex(bins), query) : []),
    [bins, getSearchIndex, query],
  );
}
