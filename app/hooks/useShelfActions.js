import { useCommand } from './useCommand';
import { useUndoableActions } from './useUndoableActions';
import ChoiceSheet from '../components/sheets/ChoiceSheet';
import ConfirmSheet from '../components/sheets/ConfirmSheet';
import TextInputSheet from '../components/sheets/TextInputSheet';
import { useSnapshot } from '../context/InventoryContext';
import { useOpenSheet } from '../context/SheetContext';
import { useTranslation } from '../context/TranslationContext';
import { moveShelves } from '../store/commands/moveCommands';
import { renameLocation, renameShelf } from '../store/commands/shelfCommands';
import { containerNameSchema } from '../store/schemas';
import { countItems } from '../store/selectors';

/** The flows that rename, move and delete shelves and locations. */
export function useShelfActions() {
  const { t } = useTranslation();
  const snapshot = useSnapshot();
  const openSheet = useOpenSheet();
  const runCommand = useCommand();
  const { deleteWithUndo, moveWithUndo } = useUndoableActions();

  function promptForName(initialValue, label, onSave) {
    return openSheet(TextInputSheet, {
      title: t('common.rename'),
      label,
      schema: containerNameSchema,
      initialValue,
      inputProps: { selectTextOnFocus: true },
      onSave,
    });
  }

  async function confirmAndDelete({ id, name }, messageKey, shelves) {
    const bins = shelves.flatMap((shelf) => shelf.bins);
    const isConfirmed = await openSheet(ConfirmSheet, {
      title: t('deletePrompt.title', { name }),
      message: t(messageKey, {
        shelves: t('common.shelfCount', { count: shelves.length }),
        bins: t('common.binCount', { count: bins.length }),
        items: t('common.itemCount', { count: countItems(bins) }),
      }),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    });
    return Boolean(isConfirmed) && deleteWithUndo([id], t('common.deleted', { name }));
  }

  const listZoneLocations = (shelf) =>
    snapshot.locations.filter((location) => location.zoneId === shelf.zoneId);

  async function moveShelfToLocation(shelf) {
    const parentId = await openSheet(ChoiceSheet, {
      title: t('shelf.move'),
      options: listZoneLocations(shelf).map(({ id, name }) => ({ value: id, title: name })),
      selectedValue: shelf.locationId,
    });
    if (!parentId || parentId === shelf.locationId) return;
    const message = t('common.movedTo', { name: snapshot.locationsById.get(parentId).name });
    await moveWithUndo(moveShelves, { ids: [shelf.id], parentId, message });
  }

  return {
    canMoveShelf: (shelf) => listZoneLocations(shelf).length > 1,
    moveShelfToLocation,
    promptShelfRename: (shelf) =>
      promptForName(shelf.name, t('shelfForm.name'), (name) =>
        runCommand(renameShelf, { shelfId: shelf.id, name }),
      ),
    promptLocationRename: (location) =>
      promptForName(location.name, t('shelfForm.location'), (name) =>
        runCommand(renameLocation, { locationId: location.id, name }),
      ),
    deleteShelf: (shelf) => confirmAndDelete(shelf, 'deletePrompt.shelf', [shelf]),
    deleteLocation: (location) =>
      confirmAndDelete(location, 'deletePrompt.location', location.shelves),
  };
}
