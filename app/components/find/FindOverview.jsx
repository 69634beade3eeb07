import { useNavigation } from '@react-navigation/native';
import { useMemo } from 'react';
import { View } from 'react-native';

import CheckedOutRow from './CheckedOutRow';
import FindList from './FindList';
import styles from './FindOverview.styles';
import FindState from './FindState';
import { useSnapshot } from '../../context/InventoryContext';
import { useTranslation } from '../../context/TranslationContext';
import { useFindActions } from '../../hooks/useFindActions';
import { useIsLookingForBins } from '../../hooks/useIsLookingForBins';
import { showTab } from '../../navigation/actions';
import { selectCanEdit, selectWritableZones } from '../../store/selectors';
import {
  findSharedAliasBinIds,
  listCheckedOutItems,
  listRecentBins,
} from '../../utils/search/binLists';
import BinRow from '../bins/BinRow';
import Button from '../Button';
import Card from '../Card';
import CardSegment from '../CardSegment';
import ToteDrawing from '../drawings/ToteDrawing';
import Icon from '../Icon';
import LoadingState from '../LoadingState';
import SectionHeader from '../SectionHeader';

function NoBinsState({ canAdd }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  if (useIsLookingForBins()) return <LoadingState message={t('shelves.lookingForBins')} />;
  return (
    <FindState
      drawing={<ToteDrawing />}
      title={t('find.empty.title')}
      message={t(canAdd ? 'find.empty.message' : 'find.empty.viewerMessage')}
    >
      {canAdd && (
        <Button label={t('find.empty.action')} onPress={() => showTab(navigation, 'Shelves')} />
      )}
    </FindState>
  );
}

/** What Find shows while its field is empty: the items that are out, then the latest bins. */
export default function FindOverview({ selectedBinId, onOpenBin }) {
  const { t } = useTranslation();
  const snapshot = useSnapshot();
  const { putBackItem } = useFindActions();
  const { bins, binsById } = snapshot;
  const checkedOutItems = useMemo(() => listCheckedOutItems(bins), [bins]);
  const recentBins = useMemo(() => listRecentBins(bins), [bins]);
  const sharedAliasBinIds = useMemo(() => findSharedAliasBinIds(bins), [bins]);

  if (bins.length === 0) return <NoBinsState canAdd={selectWritableZones(snapshot).length > 0} />;

  function renderCheckedOutItem({ item, index }) {
    const bin = binsById.get(item.binId);
    return (
      <CardSegment isFirst={index === 0} isLast={index === checkedOutItems.length - 1}>
        <CheckedOutRow
          item={item}
          bin={bin}
          hasSharedAlias={sharedAliasBinIds.has(bin.id)}
          onOpen={() => onOpenBin(bin.id)}
          onPutBack={selectCanEdit(snapshot, bin.zoneId) ? () => putBackItem(item) : undefined}
        />
      </CardSegment>
    );
  }

  return (
    <FindList
      data={checkedOutItems}
      keyExtractor={(item) => item.id}
      renderItem={renderCheckedOutItem}
      ListHeaderComponent={
        checkedOutItems.length > 0 ? <SectionHeader title={t('find.takenOut')} /> : null
      }
      ListFooterComponent={
        <>
          <SectionHeader title={t('find.recent')} />
          <Card>
            {recentBins.map((bin) => (
              <View key={bin.id} style={bin.id === selectedBinId && styles.selected}>
                <BinRow
                  bin={bin}
                  trailing={<Icon name="chevron-forward" size={18} color="secondaryText" />}
                  onPress={() => onOpenBin(bin.id)}
                />
              </View>
            ))}
          </Card>
        </>
      }
    />
  );
}
