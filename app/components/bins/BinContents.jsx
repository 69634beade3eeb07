import { useNavigation } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';
import { useState } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import styles from './BinContents.styles';
import BinHero, { getHeroHeight } from './BinHero';
import BinSummary from './BinSummary';
import BinTopBar from './BinTopBar';
import EmptyBinCard from './EmptyBinCard';
import { useSnapshot } from '../../context/InventoryContext';
import { useTranslation } from '../../context/TranslationContext';
import { useBinMenu } from '../../hooks/useBinMenu';
import { useItemActions } from '../../hooks/useItemActions';
import { useMeasuredSize } from '../../hooks/useMeasuredSize';
import { useSelection } from '../../hooks/useSelection';
import { selectCanEdit } from '../../store/selectors';
import CardSegment from '../CardSegment';
import ItemRow from '../items/ItemRow';
import Screen from '../Screen';
import SelectionActions from '../selection/SelectionActions';
import SelectionHeader from '../selection/SelectionHeader';

/** How far before the hero has scrolled away the top bar turns solid. */
const SOLID_BAR_LEAD = 110;

export default function BinContents({ bin, isPane, onClose }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const canEdit = selectCanEdit(useSnapshot(), bin.zoneId);
  const selection = useSelection(bin.items);
  const itemActions = useItemActions(bin);
  const openBinMenu = useBinMenu({
    bin,
    onSelectItems: selection.startSelection,
    onDeleted: onClose,
  });
  const [size, handleLayout] = useMeasuredSize();
  const [isScrolled, setIsScrolled] = useState(false);
  const heroHeight = getHeroHeight({ bin, paneSize: size, topInset: insets.top });
  const editItems = () => navigation.navigate('EditItems', { binId: bin.id });

  function renderItem({ item, index }) {
    const toggleItem = () => selection.toggleEntry(item.id);
    const handlers = canEdit && {
      onPress: selection.isActive ? toggleItem : () => itemActions.openItemMenu(item),
      onLongPress: toggleItem,
      onPutBack: () => itemActions.putBackItem(item),
    };
    return (
      <View style={styles.margins}>
        <CardSegment isFirst={index === 0} isLast={index === bin.itemCount - 1}>
          <ItemRow item={item} isSelected={selection.getIsSelected(item.id)} {...handlers} />
        </CardSegment>
      </View>
    );
  }

  const listProps = { data: bin.items, keyExtractor: (item) => item.id, renderItem };

  if (selection.isActive && canEdit) {
    const actions = [
      { icon: 'arrow-redo-outline', title: t('common.move'), onPress: itemActions.moveItemsToBin },
      {
        icon: 'trash-outline',
        title: t('common.delete'),
        isDanger: true,
        onPress: itemActions.deleteItems,
      },
    ];
    const firstSelectedIndex = bin.items.indexOf(selection.selectedEntries[0]);
    return (
      <Screen
        header={<SelectionHeader selection={selection} />}
        footer={<SelectionActions selection={selection} actions={actions} />}
      >
        <FlashList {...listProps} initialScrollIndex={Math.max(0, firstSelectedIndex - 2)} />
      </Screen>
    );
  }

  return (
    <View onLayout={handleLayout} style={styles.container}>
      <FlashList
        {...listProps}
        maintainVisibleContentPosition={{ disabled: true }}
        onScroll={({ nativeEvent }) =>
          setIsScrolled(nativeEvent.contentOffset.y > heroHeight - insets.top - SOLID_BAR_LEAD)
        }
        contentContainerStyle={{ paddingBottom: insets.bottom + 24 }}
        ListHeaderComponent={
          <>
            <BinHero bin={bin} height={heroHeight} />
            <BinSummary bin={bin} canEdit={canEdit} onEditItems={editItems} />
          </>
        }
        ListEmptyComponent={<EmptyBinCard onAddItems={canEdit ? editItems : undefined} />}
      />
      <BinTopBar
        bin={bin}
        isSolid={isScrolled}
        isPane={isPane}
        onClose={onClose}
        onOpenMenu={canEdit ? openBinMenu : undefined}
      />
    </View>
  );
}
