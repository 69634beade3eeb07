import { useCommand } from './useCommand';
import { useUndoableActions } from './useUndoableActions';
import BinPickerSheet from '../components/bins/BinPickerSheet';
import ItemFormSheet from '../components/items/ItemFormSheet';
import MenuSheet from '../components/sheets/MenuSheet';
import TextInputSheet from '../components/sheets/TextInputSheet';
import { useInventoryStore } from '../context/InventoryContext';
import { useOpenSheet } from '../context/SheetContext';
import { useTranslation } from '../context/TranslationContext';
import { checkInItem, checkOutItem, saveBinContents } from '../store/commands/itemCommands';
import { moveItems } from '../store/commands/moveCommands';
import { checkoutNoteSchema } from '../store/schemas';
import { getBinLabel } from '../utils/bins/getBinLabel';

/** The flows on the items of `bin`. Those on a list of items resolve to true when done. */
export function useItemActions(bin) {
  const { t } = useTranslation();
  const store = useInventoryStore();
  const openSheet = useOpenSheet();
  const runCommand = useCommand();
  const { deleteWithUndo, moveWithUndo } = useUndoableActions();
  const listIds = (items) => items.map((item) => item.id);

  async function moveItemsToBin(items) {
    const parentId = await openSheet(BinPickerSheet, {
      title: t('item.moveTitle'),
      canCreate: true,
      zoneId: bin.zoneId,
      excludedBinId: bin.id,
    });
    const targetBin = store.getSnapshot().binsById.get(parentId);
    if (!targetBin) return false;
    const message = t('common.movedTo', { name: getBinLabel(targetBin) });
    return moveWithUndo(moveItems, { ids: listIds(items), parentId, message });
  }

  function deleteItems(items) {
    return deleteWithUndo(listIds(items), t('item.deleted', { count: items.length }));
  }

  function editItem(item) {
    const onSave = (content) =>
      runCommand(saveBinContents, {
        binId: bin.id,
        originalItems: [item],
        items: [{ id: item.id, ...content }],
      });
    return openSheet(ItemFormSheet, { item, onSave });
  }

  function takeOutItem(item) {
    return openSheet(TextInputSheet, {
      title: t('item.takeOut'),
      subtitle: item.name,
      label: t('item.note'),
      schema: checkoutNoteSchema,
      saveLabel: t('item.markTakenOut'),
      inputProps: { placeholder: t('item.notePlaceholder'), autoFocus: false },
      onSave: (checkoutNote) => runCommand(checkOutItem, { itemId: item.id, checkoutNote }),
    });
  }

  const putBackItem = (item) => runCommand(checkInItem, { itemId: item.id });

  function openItemMenu(item) {
    const checkoutAction =
      item.checkedOutAt === null
        ? { icon: 'exit-outline', title: t('item.takeOut'), onPress: () => takeOutItem(item) }
        : { icon: 'enter-outline', title: t('common.putBack'), onPress: () => putBackItem(item) };
    return openSheet(MenuSheet, {
      title: item.name,
      subtitle: item.brand,
      actions: [
        checkoutAction,
        {
          icon: 'arrow-redo-outline',
          title: t('item.moveTitle'),
          onPress: () => moveItemsToBin([item]),
        },
        { icon: 'create-outline', title: t('editor.itemTitle'), onPress: () => editItem(item) },
        {
          icon: 'trash-outline',
          title: t('common.delete'),
          isDanger: true,
          onPress: () => deleteItems([item]),
        },
      ],
    });
  }

  return { openItemMenu, putBackItem, moveItemsToBin, deleteItems };
}
