import { View } from 'react-native';

import { useSnapshot } from '../../context/InventoryContext';
import { useTranslation } from '../../context/TranslationContext';
import { selectBinPathText } from '../../store/selectors';
import { listItemNames } from '../../utils/bins/listItemNames';
import AppText from '../AppText';
import Touchable from '../Touchable';
import BinChip from './BinChip';
import styles from './BinRow.styles';
import BinThumbnail from './BinThumbnail';

/** A bin in a list or picker, with all that tells two bins apart: photo, code, alias and shelf. */
export default function BinRow({ bin, trailing, ...props }) {
  const { t } = useTranslation();
  const snapshot = useSnapshot();
  if (!snapshot.binsById.has(bin.id)) return null;

  return (
    <Touchable style={styles.row} pressedStyle={styles.pressed} {...props}>
      <BinThumbnail bin={bin} size={56} />
      <View style={styles.texts}>
        <BinChip bin={bin} hasCode />
        <AppText variant="secondary" numberOfLines={1}>
          {listItemNames(bin) || t('bin.empty')}
        </AppText>
        <AppText variant="secondary" color="secondaryText" numberOfLines={1}>
          {selectBinPathText(snapshot, snapshot.binsById.get(bin.id))}
        </AppText>
      </View>
      {trailing}
    </Touchable>
  );
}
