import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';

import { useSnapshot } from '../../context/InventoryContext';
import { useTranslation } from '../../context/TranslationContext';
import { useIsLookingForBins } from '../../hooks/useIsLookingForBins';
import { useShelfCreation } from '../../hooks/useShelfCreation';
import {
  countItems,
  selectCanEdit,
  selectReorderableLists,
  selectWritableZones,
} from '../../store/selectors';
import AppText from '../AppText';
import Button from '../Button';
import RackDrawing from '../drawings/RackDrawing';
import EmptyState from '../EmptyState';
import IconButton from '../IconButton';
import LoadingState from '../LoadingState';
import Screen from '../Screen';
import SyncSummary from '../sync/SyncSummary';
import TitleHeader from '../TitleHeader';
import LocationList from './LocationList';
import styles from './ShelvesView.styles';

export default function ShelvesView({ selectedShelfId, onOpenShelf }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const snapshot = useSnapshot();
  const isLookingForBins = useIsLookingForBins();
  const addShelf = useShelfCreation();
  const canAddShelf = selectWritableZones(snapshot).length > 0;

  if (snapshot.locations.length === 0) {
    return (
      <Screen header={<TitleHeader title={t('tabs.Shelves')} />}>
        {snapshot.status === 'loading' || isLookingForBins ? (
          <LoadingState message={isLookingForBins ? t('shelves.lookingForBins') : undefined} />
        ) : (
          <EmptyState
            drawing={<RackDrawing />}
            title={t(canAddShelf ? 'shelves.emptyTitle' : 'shelves.emptyReadOnlyTitle')}
            message={t(canAddShelf ? 'shelves.emptyMessage' : 'shelves.emptyReadOnlyMessage')}
          >
            {canAddShelf && <Button icon="add" label={t('shelves.addShelf')} onPress={addShelf} />}
          </EmptyState>
        )}
      </Screen>
    );
  }

  const actions = (
    <>
      {snapshot.bins.some((bin) => selectCanEdit(snapshot, bin.zoneId)) && (
        <IconButton
          icon="print-outline"
          label={t('shelf.printLabels')}
          onPress={() => navigation.navigate('Labels')}
        />
      )}
      {selectReorderableLists(snapshot).length > 0 && (
        <IconButton
          icon="swap-vertical"
          label={t('reorder.title')}
          onPress={() => navigation.navigate('Reorder')}
        />
      )}
      {canAddShelf && (
        <IconButton
          icon="add"
          iconSize={26}
          variant="primary"
          label={t('shelves.addShelf')}
          onPress={addShelf}
        />
      )}
    </>
  );
  const binCountText = t('common.binCount', { count: snapshot.bins.length });
  const itemCountText = t('common.itemCount', { count: countItems(snapshot.bins) });

  return (
    <Screen
      header={
        <TitleHeader title={t('tabs.Shelves')} actions={actions}>
          <View style={styles.summary}>
            <AppText
              variant="secondary"
              color="secondaryText"
            >{`${binCountText} · ${itemCountText}`}</AppText>
            <SyncSummary />
          </View>
        </TitleHeader>
      }
    >
      <LocationList selectedShelfId={selectedShelfId} onOpenShelf={onOpenShelf} />
    </Screen>
  );
}
