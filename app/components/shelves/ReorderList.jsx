import { View } from 'react-native';
import Sortable from 'react-native-sortables';

import { useTranslation } from '../../context/TranslationContext';
import { useHaptics } from '../../hooks/useHaptics';
import AppText from '../AppText';
import Icon from '../Icon';
import IconButton from '../IconButton';
import styles from './ReorderList.styles';

/** Named `entries` that reorder by their drag handle, or by buttons. `onReorder` gets the ids. */
export default function ReorderList({ entries, scrollableRef, onReorder }) {
  const { t } = useTranslation();
  const playHaptic = useHaptics();

  function moveEntry(fromIndex, toIndex) {
    const ids = entries.map(({ id }) => id);
    ids.splice(toIndex, 0, ...ids.splice(fromIndex, 1));
    return onReorder(ids);
  }

  const renderEntry = ({ item: { name }, index }) => (
    <View style={styles.row}>
      <Sortable.Handle>
        <View testID={`drag-${name}`} style={styles.handle}>
          <Icon name="reorder-three" size={24} color="secondaryText" />
        </View>
      </Sortable.Handle>
      <AppText variant="row" style={styles.name}>
        {name}
      </AppText>
      <IconButton
        icon="arrow-up"
        variant="plain"
        label={t('reorder.moveUp', { name })}
        isDisabled={index === 0}
        onPress={() => moveEntry(index, index - 1)}
      />
      <IconButton
        icon="arrow-down"
        variant="plain"
        label={t('reorder.moveDown', { name })}
        isDisabled={index === entries.length - 1}
        onPress={() => moveEntry(index, index + 1)}
      />
    </View>
  );

  return (
    <Sortable.Grid
      customHandle
      data={entries}
      columns={1}
      rowGap={8}
      overDrag="vertical"
      activeItemScale={1.02}
      dragActivationDelay={0}
      scrollableRef={scrollableRef}
      renderItem={renderEntry}
      onDragStart={() => playHaptic('selection')}
      onDragEnd={({ data }) => onReorder(data.map(({ id }) => id))}
    />
  );
}
