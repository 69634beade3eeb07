import { useMemo, useState } from 'react';

import { useSnapshot } from '../../context/InventoryContext';
import { useTranslation } from '../../context/TranslationContext';
import { sortBinsByLabel } from '../../store/selectors';
import BinRow from '../bins/BinRow';
import Button from '../Button';
import CardSegment from '../CardSegment';
import CheckMark from '../CheckMark';
import BinSelectionPresets from './BinSelectionPresets';
import styles from './BinSelectionSheet.styles';
import ShelfSelectionRow from './ShelfSelectionRow';
import RecyclingList from '../RecyclingList';
import Sheet from '../sheets/Sheet';

/** Returns one row for each shelf that holds some of `bins`, followed by a row for each of its bins. */
function buildRows(locations, bins) {
  const shelfIds = new Set(bins.map((bin) => bin.shelfId));
  return locations.flatMap((location) =>
    location.shelves
      .filter((shelf) => shelfIds.has(shelf.id))
      .flatMap((shelf) => [
        { type: 'shelf', id: shelf.id, shelf, location },
        ...sortBinsByLabel(shelf.bins).map((bin, index) => ({
          type: 'bin',
          id: bin.id,
          bin,
          isLast: index === shelf.bins.length - 1,
        })),
      ]),
  );
}

/** Resolves to the ids of those `bins` that the user chooses to print. */
export default function BinSelectionSheet({ bins, initialBinIds, onClose }) {
  const { t } = useTranslation();
  const { locations } = useSnapshot();
  const [selectedIds, setSelectedIds] = useState(() => new Set(initialBinIds));
  const rows = useMemo(() => buildRows(locations, bins), [locations, bins]);
  const selectedBins = bins.filter((bin) => selectedIds.has(bin.id));

  function setBinsSelected(changedBins, isSelected) {
    const nextIds = new Set(selectedIds);
    changedBins.forEach(({ id }) => (isSelected ? nextIds.add(id) : nextIds.delete(id)));
    setSelectedIds(nextIds);
  }

  function renderRow({ item: row }) {
    if (row.type === 'shelf') {
      return <ShelfSelectionRow {...row} selectedIds={selectedIds} onChange={setBinsSelected} />;
    }
    const isSelected = selectedIds.has(row.id);
    return (
      <CardSegment isLast={row.isLast}>
        <BinRow
          bin={row.bin}
          role="checkbox"
          aria-checked={isSelected}
          trailing={<CheckMark isChecked={isSelected} />}
          onPress={() => setBinsSelected([row.bin], !isSelected)}
        />
      </CardSegment>
    );
  }

  return (
    <Sheet
      isFullHeight
      title={t('labelSheet.selection.title')}
      subtitle={t('labelSheet.selectedCount', { count: selectedBins.length })}
      footer={
        <Button
          label={t('common.done')}
          onPress={() => onClose(selectedBins.map(({ id }) => id))}
        />
      }
      onDismiss={onClose}
    >
      <RecyclingList
        data={rows}
        extraData={selectedIds}
        keyExtractor={(row) => row.id}
        getItemType={(row) => row.type}
        renderItem={renderRow}
        ListHeaderComponent={
          <BinSelectionPresets bins={bins} selectedIds={selectedIds} onChange={setSelectedIds} />
        }
        contentContainerStyle={styles.list}
      />
    </Sheet>
  );
}
