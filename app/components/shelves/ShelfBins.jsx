import { useEffect, useEffectEvent, useMemo, useRef, useState } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import BinTile from './BinTile';
import styles from './ShelfBins.styles';
import ShelfHeader from './ShelfHeader';
import { useSnapshot } from '../../context/InventoryContext';
import { useTranslation } from '../../context/TranslationContext';
import { useBinActions } from '../../hooks/useBinActions';
import { useMeasuredSize } from '../../hooks/useMeasuredSize';
import { useSelection } from '../../hooks/useSelection';
import { selectCanEdit, sortBinsByLabel } from '../../store/selectors';
import Button from '../Button';
import ToteDrawing from '../drawings/ToteDrawing';
import EmptyState from '../EmptyState';
import RecyclingList from '../RecyclingList';
import Screen from '../Screen';
import SelectionActions from '../selection/SelectionActions';
import SelectionHeader from '../selection/SelectionHeader';

const MIN_COLUMN_COUNT = 2;
const MIN_TILE_WIDTH = 200;

export default function ShelfBins({ shelf, highlightedBinIds, onOpenBin, onBack }) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const canEdit = selectCanEdit(useSnapshot(), shelf.zoneId);
  const bins = useMemo(() => sortBinsByLabel(shelf.bins), [shelf.bins]);
  const selection = useSelection(bins);
  const { addBin, moveBinsToShelf, printBinLabels, deleteBins } = useBinActions();
  const [size, handleLayout] = useMeasuredSize();
  const columnCount = Math.max(MIN_COLUMN_COUNT, Math.floor((size?.width ?? 0) / MIN_TILE_WIDTH));
  const isSelecting = selection.isActive && canEdit;

  const list = useRef(null);
  const [newBinId, setNewBinId] = useState(null);
  const newBinIndex = bins.findIndex((bin) => bin.id === newBinId);
  const scrollToNewBin = useEffectEvent(() =>
    list.current?.scrollToIndex({ index: newBinIndex, viewPosition: 0.5 }),
  );
  const hasNewBin = newBinIndex >= 0;
  useEffect(() => {
    if (hasNewBin) scrollToNewBin();
  }, [newBinId, hasNewBin]);

  const batchActions = [
    { icon: 'arrow-redo-outline', title: t('common.move'), onPress: moveBinsToShelf },
    { icon: 'print-outline', title: t('shelf.printLabels'), onPress: printBinLabels },
    { icon: 'trash-outline', title: t('common.delete'), isDanger: true, onPress: deleteBins },
  ];

  function renderBin({ item: bin }) {
    const toggleBin = () => selection.toggleEntry(bin.id);
    return (
      <BinTile
        bin={bin}
        isSelected={isSelecting ? selection.getIsSelected(bin.id) : undefined}
        isHighlighted={!isSelecting && highlightedBinIds.includes(bin.id)}
        onPress={isSelecting ? toggleBin : () => onOpenBin(bin.id)}
        onLongPress={canEdit ? toggleBin : undefined}
      />
    );
  }

  return (
    <Screen
      header={
        isSelecting ? (
          <SelectionHeader selection={selection} />
        ) : (
          <ShelfHeader shelf={shelf} onSelectBins={selection.startSelection} onBack={onBack} />
        )
      }
      footer={
        isSelecting ? (
          <SelectionActions selection={selection} actions={batchActions} />
        ) : (
          canEdit && (
            <Button
              icon="add"
              label={t('shelf.newBin')}
              onPress={() => addBin(shelf.id, setNewBinId)}
            />
          )
        )
      }
    >
      <View onLayout={handleLayout} style={styles.fill}>
        {bins.length === 0 ? (
          <EmptyState
            drawing={<ToteDrawing isAbsent={!canEdit} />}
            title={t('shelf.emptyTitle')}
            message={t(canEdit ? 'shelf.emptyMessage' : 'shelf.emptyReadOnly')}
          />
        ) : (
          <RecyclingList
            ref={list}
            data={bins}
            numColumns={columnCount}
            keyExtractor={(bin) => bin.id}
            contentContainerStyle={{ ...styles.grid, paddingBottom: canEdit ? 0 : insets.bottom }}
            renderItem={renderBin}
          />
        )}
      </View>
    </Screen>
  );
}
