import isEqual from 'lodash/isEqual';
import { useState } from 'react';

import BinChip from '../components/bins/BinChip';
import RemovedBinState from '../components/bins/RemovedBinState';
import Button from '../components/Button';
import ItemEditor from '../components/items/ItemEditor';
import NavigationHeader from '../components/NavigationHeader';
import SectionHeader from '../components/SectionHeader';
import { useSnapshot } from '../context/InventoryContext';
import { useTranslation } from '../context/TranslationContext';
import { useCommand } from '../hooks/useCommand';
import { useHaptics } from '../hooks/useHaptics';
import { createEditorRow, useItemEditor } from '../hooks/useItemEditor';
import { useLeaveGuard } from '../hooks/useLeaveGuard';
import { useUndoableActions } from '../hooks/useUndoableActions';
import { saveBinContents } from '../store/commands/itemCommands';

function BinItemEditor({ bin }) {
  const { t } = useTranslation();
  const { offerUndoDelete } = useUndoableActions();
  const runCommand = useCommand();
  const playHaptic = useHaptics();
  const originalRows = bin.items.map(createEditorRow);
  const [rows, setRows] = useState(originalRows);
  const editor = useItemEditor({
    rows,
    addRow: (row) => setRows((current) => [...current, row]),
    updateRow: (key, changes) =>
      setRows((current) => current.map((row) => (row.key === key ? { ...row, ...changes } : row))),
    removeRow: (key) => setRows((current) => current.filter((row) => row.key !== key)),
  });
  const leaveScreen = useLeaveGuard(editor.hasPendingName || !isEqual(rows, originalRows));

  async function saveItems() {
    const items = editor.commitPendingName();
    if (!items) return;
    const { isSaved, result } = await runCommand(saveBinContents, {
      binId: bin.id,
      originalItems: bin.items,
      items,
    });
    if (!isSaved) return;

    playHaptic('success');
    const { deletedItemIds } = result;
    if (deletedItemIds.length > 0)
      offerUndoDelete(deletedItemIds, t('item.deleted', { count: deletedItemIds.length }));
    leaveScreen();
  }

  return (
    <ItemEditor
      editor={editor}
      autoFocus={bin.itemCount === 0}
      header={<NavigationHeader title={t('bin.editItems')} />}
      listHeader={
        <SectionHeader title={t('common.itemCount', { count: rows.length })}>
          <BinChip bin={bin} hasCode />
        </SectionHeader>
      }
      footer={<Button label={t('common.save')} onPress={saveItems} />}
    />
  );
}

export default function EditItemsScreen({ navigation, route }) {
  const { binId } = route.params;
  const snapshot = useSnapshot();
  // The editor works on the bin as it was opened, whatever syncs in meanwhile.
  const [openedBin] = useState(() => snapshot.binsById.get(binId));

  if (!openedBin) return <RemovedBinState onClose={navigation.goBack} />;
  return <BinItemEditor bin={openedBin} />;
}
