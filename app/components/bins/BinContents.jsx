import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';

import styles from './BinContents.styles';
import BinLayout from './BinLayout';
import Button from '../Button';
import SectionHeader from '../SectionHeader';
import BinSummary from './BinSummary';
import EmptyBinCard from './EmptyBinCard';
import { useSnapshot } from '../../context/InventoryContext';
import { useTranslation } from '../../context/TranslationContext';
import { useBinMenu } from '../../hooks/useBinMenu';
import { useItemActions } from '../../hooks/useItemActions';
import { useSelection } from '../../hooks/useSelection';
import { selectCanEdit } from '../../store/selectors';
import CardSegment from '../CardSegment';
import ItemRow from '../items/ItemRow';
import RecyclingList from '../RecyclingList';
import Screen from '../Screen';
import SelectionActions from '../selection/SelectionActions';
import SelectionHeader from '../selection/SelectionHeader';

export default function BinContents({ bin, isPane, onClose }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const canEdit = selectCanEdit(useSnapshot(), bin.zoneId);
  const selection = useSelection(bin.items);
  const itemActions = useItemActions(bin);
  const openBinMenu = useBinMenu({
    bin,
    onSelectItems: selection.startSelection,
    onDeleted: onClose,
  });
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
        <RecyclingList {...listProps} initialScrollIndex={Math.max(0, firstSelectedIndex - 2)} />
      </Screen>
    );
  }

  const itemsHeader = (
    <View style={styles.margins}>
      <SectionHeader title={t('common.itemCount', { count: bin.itemCount })}>
        {canEdit && bin.itemCount > 0 && (
          <Button isCompact variant="plain" label={t('bin.editItems')} onPress={editItems} />
        )}
      </SectionHeader>
    </View>
  );

  return (
    <BinLayout
      bin={bin}
      summary={<BinSummary bin={bin} canEdit={canEdit} />}
      itemsHeader={itemsHeader}
      listProps={{
        ...listProps,
        ListEmptyComponent: <EmptyBinCard onAddItems={canEdit ? editItems : undefined} />,
      }}
      topBarProps={{ isPane, onClose, onOpenMenu: canEdit ? openBinMenu : undefined }}
    />
  );
}
