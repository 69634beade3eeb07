import { View } from 'react-native';

import { useTranslation } from '../../context/TranslationContext';
import CardSegment from '../CardSegment';
import CheckMark from '../CheckMark';
import ListRow from '../ListRow';
import styles from './ShelfSelectionRow.styles';

/** The first row of a shelf's card. It selects all of the shelf's bins, or clears them. */
export default function ShelfSelectionRow({ shelf, location, selectedIds, onChange }) {
  const { t, formatNumber } = useTranslation();
  const selectedCount = shelf.bins.filter((bin) => selectedIds.has(bin.id)).length;
  const isSelected = selectedCount === shelf.bins.length;

  return (
    <View style={styles.section}>
      <CardSegment isFirst>
        <ListRow
          title={shelf.name}
          subtitle={location.name}
          value={t('labelSheet.selection.shelfCount', {
            count: selectedCount,
            total: formatNumber(shelf.bins.length),
          })}
          role="checkbox"
          aria-label={t('labelSheet.selection.wholeShelf', {
            shelf: shelf.name,
            location: location.name,
          })}
          aria-checked={isSelected || (selectedCount > 0 && 'mixed')}
          trailing={
            <View style={styles.checkMark}>
              <CheckMark isChecked={isSelected} />
            </View>
          }
          onPress={() => onChange(shelf.bins, !isSelected)}
        />
      </CardSegment>
    </View>
  );
}
