import styles from './BinChoiceSheet.styles';
import { useSnapshot } from '../../context/InventoryContext';
import BinRow from '../bins/BinRow';
import Card from '../Card';
import Icon from '../Icon';
import RecyclingList from '../RecyclingList';
import Sheet from '../sheets/Sheet';

/** "Guide me to all" can lead to hundreds of bins, which need a virtualized list. */
const MAX_CARD_ROW_COUNT = 8;

/** Resolves to the chosen one of `binIds`. */
export default function BinChoiceSheet({ title, subtitle, binIds, onClose }) {
  const { binsById } = useSnapshot();
  const bins = binIds.map((binId) => binsById.get(binId)).filter(Boolean);
  const isLong = bins.length > MAX_CARD_ROW_COUNT;

  const renderRow = (bin) => (
    <BinRow
      key={isLong ? undefined : bin.id}
      bin={bin}
      trailing={<Icon name="chevron-forward" size={18} color="secondaryText" />}
      onPress={() => onClose(bin.id)}
    />
  );

  return (
    <Sheet title={title} subtitle={subtitle} isFullHeight={isLong} onDismiss={onClose}>
      {isLong ? (
        <RecyclingList
          data={bins}
          keyExtractor={(bin) => bin.id}
          renderItem={({ item }) => renderRow(item)}
          contentContainerStyle={styles.list}
        />
      ) : (
        <Card>{bins.map(renderRow)}</Card>
      )}
    </Sheet>
  );
}
