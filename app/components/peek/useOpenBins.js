import BinChoiceSheet from './BinChoiceSheet';
import { useOpenSheet } from '../../context/SheetContext';

/** Returns `openBins(binIds, sheetProps)`, which opens the only bin or the one that the user picks. */
export function useOpenBins(onOpenBin) {
  const openSheet = useOpenSheet();

  return async function openBins(binIds, sheetProps) {
    const binId =
      binIds.length === 1 ? binIds[0] : await openSheet(BinChoiceSheet, { binIds, ...sheetProps });
    if (binId) onOpenBin(binId);
  };
}
