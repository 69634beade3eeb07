import { useIsFocused } from '@react-navigation/native';
import { useState } from 'react';

import { useAndroidBack } from './useAndroidBack';
import { useHaptics } from './useHaptics';

/** Multiple selection among `entries`, each with an `id`. One that leaves the list is deselected. */
export function useSelection(entries) {
  const playHaptic = useHaptics();
  const isFocused = useIsFocused();
  const [selectedIds, setSelectedIds] = useState(null);
  const isActive = selectedIds !== null;
  const selectedEntries = isActive ? entries.filter(({ id }) => selectedIds.has(id)) : [];
  const isAllSelected = selectedEntries.length === entries.length;

  const endSelection = () => setSelectedIds(null);
  useAndroidBack(isActive && isFocused, endSelection);

  return {
    isActive,
    isAllSelected,
    selectedEntries,
    endSelection,
    startSelection: () => setSelectedIds(new Set()),
    /** Returns undefined outside selection. */
    getIsSelected: (id) => selectedIds?.has(id),
    /** Also starts the selection. */
    toggleEntry(id) {
      playHaptic('selection');
      const nextIds = new Set(selectedIds);
      if (!nextIds.delete(id)) nextIds.add(id);
      setSelectedIds(nextIds);
    },
    toggleAll: () => setSelectedIds(new Set(isAllSelected ? [] : entries.map(({ id }) => id))),
  };
}
