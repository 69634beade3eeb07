import { useNavigation } from '@react-navigation/native';
import upperFirst from 'lodash/upperFirst';
import { Keyboard } from 'react-native';

import { useCommand } from './useCommand';
import BinPickerSheet from '../components/bins/BinPickerSheet';
import { useInventoryStore } from '../context/InventoryContext';
import { useOpenSheet } from '../context/SheetContext';
import { useToast } from '../context/ToastContext';
import { useTranslation } from '../context/TranslationContext';
import { startGuidance } from '../navigation/actions';
import { checkInItem, checkOutItem, saveBinContents } from '../store/commands/itemCommands';
import { getBinLabel } from '../utils/bins/getBinLabel';
import { MAX_ITEM_NAME_LENGTH } from '../utils/records/limits';
import { collapseWhitespace } from '../utils/text/collapseWhitespace';
import { truncateText } from '../utils/text/truncateText';

/** What Find's buttons do. */
export function useFindActions() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const store = useInventoryStore();
  const openSheet = useOpenSheet();
  const runCommand = useCommand();
  const { showToast } = useToast();

  function guideToResults(results, query) {
    Keyboard.dismiss();
    const targets = results.map(({ binId, itemId }) => ({ binId, itemId }));
    startGuidance(navigation, { targets, query });
  }

  /** Adds an item named after `query` to a bin that the user picks. */
  async function addItemToBin(query) {
    const name = truncateText(upperFirst(collapseWhitespace(query)), MAX_ITEM_NAME_LENGTH);
    const title = t('find.noMatch.pickerTitle', { name });
    const binId = await openSheet(BinPickerSheet, { title, canCreate: true });
    if (!binId) return;
    const { isSaved } = await runCommand(saveBinContents, { binId, items: [{ name }] });
    if (!isSaved) return;
    const label = getBinLabel(store.getSnapshot().binsById.get(binId));
    showToast({ message: t('find.noMatch.added', { label }) });
  }

  async function putBackItem({ id: itemId, name, checkoutNote }) {
    const { isSaved } = await runCommand(checkInItem, { itemId });
    if (!isSaved) return;
    const onPress = () => runCommand(checkOutItem, { itemId, checkoutNote });
    showToast({
      message: t('find.putBack', { name }),
      action: { label: t('common.undo'), onPress },
    });
  }

  return { guideToResults, addItemToBin, putBackItem };
}
