import { useNavigation } from '@react-navigation/native';
import sumBy from 'lodash/sumBy';

import { useCommand } from './useCommand';
import { useHaptics } from './useHaptics';
import { useUndoableActions } from './useUndoableActions';
import NewBinSheet from '../components/bins/NewBinSheet';
import ConfirmSheet from '../components/sheets/ConfirmSheet';
import ShelfPickerSheet from '../components/shelves/ShelfPickerSheet';
import { useInventoryStore } from '../context/InventoryContext';
import { useOpenSheet } from '../context/SheetContext';
import { useTranslation } from '../context/TranslationContext';
import { showBin } from '../navigation/actions';
import { createBin } from '../store/commands/binCommands';
import { moveBins } from '../store/commands/moveCommands';
import { countItems } from '../store/selectors';
import { getBinLabel } from '../utils/bins/getBinLabel';

/** The flows that make, move, print and delete bins. Those on `bins` resolve to true when done. */
export function useBinActions() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const store = useInventoryStore();
  const openSheet = useOpenSheet();
  const runCommand = useCommand();
  const playHaptic = useHaptics();
  const { deleteWithUndo, moveWithUndo } = useUndoableActions();
  const listIds = (bins) => bins.map((bin) => bin.id);

  async function addBin(shelfId, onCreated) {
    const { isSaved, result } = await runCommand(createBin, { shelfId });
    if (!isSaved) return;
    playHaptic('success');
    const { binId } = result;
    onCreated?.(binId);
    const routeName = await openSheet(NewBinSheet, { binId });
    if (!routeName) return;
    // After labelling, the bin still needs its contents, so going back leads to it.
    if (routeName === 'ReadLabel' || routeName === 'Labels') showBin(navigation, binId);
    navigation.navigate(routeName, routeName === 'Labels' ? { binIds: [binId] } : { binId });
  }

  async function moveBinsToShelf(bins) {
    const [{ zoneId, shelfId: currentShelfId }] = bins;
    const parentId = await openSheet(ShelfPickerSheet, {
      title: t('bin.moveTitle'),
      zoneId,
      currentShelfId,
    });
    if (!parentId) return false;
    const message = t('common.movedTo', {
      name: store.getSnapshot().shelvesById.get(parentId)?.name,
    });
    return moveWithUndo(moveBins, { ids: listIds(bins), parentId, message });
  }

  function printBinLabels(bins) {
    navigation.navigate('Labels', { binIds: listIds(bins) });
    return true;
  }

  async function deleteBins(bins) {
    const name =
      bins.length === 1 ? getBinLabel(bins[0]) : t('common.binCount', { count: bins.length });
    const isConfirmed = await openSheet(ConfirmSheet, {
      title: t('deletePrompt.title', { name }),
      message: t('deletePrompt.bin', {
        items: t('common.itemCount', { count: countItems(bins) }),
        photos: t('common.photoCount', { count: sumBy(bins, (bin) => bin.photos.length) }),
      }),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    });
    return Boolean(isConfirmed) && deleteWithUndo(listIds(bins), t('common.deleted', { name }));
  }

  return { addBin, moveBinsToShelf, printBinLabels, deleteBins };
}
