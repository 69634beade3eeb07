import { useMemo, useState } from 'react';

import { useSnapshot } from '../../context/InventoryContext';
import { useOpenSheet } from '../../context/SheetContext';
import { useTranslation } from '../../context/TranslationContext';
import { useCommand } from '../../hooks/useCommand';
import { createBin } from '../../store/commands/binCommands';
import { selectBinPathText, selectCanEdit } from '../../store/selectors';
import { MAX_QUERY_LENGTH } from '../../utils/records/limits';
import { foldText } from '../../utils/text/foldText';
import AppText from '../AppText';
import Button from '../Button';
import CardSegment from '../CardSegment';
import Sheet from '../sheets/Sheet';
import ShelfFormSheet from '../shelves/ShelfFormSheet';
import ShelfPickerSheet from '../shelves/ShelfPickerSheet';
import TextField from '../TextField';
import styles from './BinPickerSheet.styles';
import BinRow from './BinRow';
import NewBinSheet from './NewBinSheet';
import RecyclingList from '../RecyclingList';

/** Up to this many bins, the list is quicker to scan than to filter. */
const MAX_UNFILTERED_BIN_COUNT = 6;

/** Resolves to the id of an editable bin, most recently updated first. `canCreate` offers a new one. */
export default function BinPickerSheet({
  title,
  canCreate = false,
  zoneId,
  excludedBinId,
  onClose,
}) {
  const { t } = useTranslation();
  const snapshot = useSnapshot();
  const openSheet = useOpenSheet();
  const runCommand = useCommand();
  const [filter, setFilter] = useState('');

  const bins = useMemo(
    () =>
      snapshot.bins
        .filter((bin) => bin.id !== excludedBinId && (!zoneId || bin.zoneId === zoneId))
        .filter((bin) => selectCanEdit(snapshot, bin.zoneId))
        .sort((a, b) => b.updatedAt - a.updatedAt),
    [snapshot, zoneId, excludedBinId],
  );
  const foldedFilter = foldText(filter.trim());
  const matchesFilter = (bin) =>
    foldText(`${bin.code} ${bin.labelAlias ?? ''} ${selectBinPathText(snapshot, bin)}`).includes(
      foldedFilter,
    );
  const shownBins = foldedFilter ? bins.filter(matchesFilter) : bins;

  async function pickShelf() {
    const shelves = Array.from(snapshot.shelvesById.values());
    if (shelves.some((shelf) => selectCanEdit(snapshot, shelf.zoneId))) {
      return openSheet(ShelfPickerSheet, { title: t('picker.shelfForNewBin'), zoneId });
    }
    return (await openSheet(ShelfFormSheet, { zoneId }))?.shelfId;
  }

  async function pickNewBin() {
    const shelfId = await pickShelf();
    if (!shelfId) return;
    const { isSaved, result } = await runCommand(createBin, { shelfId });
    if (!isSaved) return;
    await openSheet(NewBinSheet, { binId: result.binId, isInPicker: true });
    onClose(result.binId);
  }

  return (
    <Sheet
      isFullHeight={bins.length > 0}
      title={title}
      onDismiss={onClose}
      footer={
        canCreate && (
          <Button
            variant={bins.length > 0 ? 'secondary' : 'primary'}
            icon="add"
            label={t('shelf.newBin')}
            onPress={pickNewBin}
          />
        )
      }
    >
      {bins.length > MAX_UNFILTERED_BIN_COUNT && (
        <TextField
          isLabelHidden
          icon="search"
          label={t('picker.filter')}
          placeholder={t('picker.filter')}
          autoCorrect={false}
          maxLength={MAX_QUERY_LENGTH}
          value={filter}
          onChangeText={setFilter}
          containerStyle={styles.filter}
        />
      )}
      {bins.length === 0 ? (
        <AppText color="secondaryText">{t('picker.noBins')}</AppText>
      ) : (
        <RecyclingList
          data={shownBins}
          keyExtractor={(bin) => bin.id}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.list}
          ListEmptyComponent={<AppText color="secondaryText">{t('picker.noMatch')}</AppText>}
          renderItem={({ item: bin, index }) => (
            <CardSegment isFirst={index === 0} isLast={index === shownBins.length - 1}>
              <BinRow bin={bin} onPress={() => onClose(bin.id)} />
            </CardSegment>
          )}
        />
      )}
    </Sheet>
  );
}
