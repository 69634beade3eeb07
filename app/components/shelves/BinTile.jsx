import { View } from 'react-native';

import { useTranslation } from '../../context/TranslationContext';
import { listItemNames } from '../../utils/bins/listItemNames';
import AppText from '../AppText';
import BinChip from '../bins/BinChip';
import BinThumbnail from '../bins/BinThumbnail';
import CheckMark from '../CheckMark';
import Touchable from '../Touchable';
import styles from './BinTile.styles';

/** A bin in a shelf's grid. `isSelected` is undefined outside selection. */
export default function BinTile({ bin, isSelected, isHighlighted, onPress, onLongPress }) {
  const { t } = useTranslation();
  const isSelecting = isSelected !== undefined;
  const countText =
    bin.itemCount > 0 ? t('common.itemCount', { count: bin.itemCount }) : t('bin.empty');

  return (
    <Touchable
      role={isSelecting ? 'checkbox' : 'button'}
      aria-label={[bin.code, bin.labelAlias, countText].filter(Boolean).join(', ')}
      aria-checked={isSelected}
      onPress={onPress}
      onLongPress={onLongPress}
      style={styles.tile}
    >
      <View>
        <BinThumbnail bin={bin} style={styles.photo} />
        {Boolean(isHighlighted || isSelected) && <View style={styles.highlight} />}
        <View style={styles.chip}>
          <BinChip bin={bin} />
        </View>
        {isSelecting && (
          <View style={styles.checkMark}>
            <CheckMark isChecked={isSelected} />
          </View>
        )}
      </View>
      <AppText variant="row" style={styles.count}>
        {countText}
      </AppText>
      <AppText variant="secondary" color="secondaryText" numberOfLines={1} style={styles.names}>
        {listItemNames(bin)}
      </AppText>
    </Touchable>
  );
}
