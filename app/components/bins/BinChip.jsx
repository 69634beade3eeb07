import { View } from 'react-native';

import styles from './BinChip.styles';
import LabelChip from './LabelChip';

/** The bin's label as it looks on the tub. `hasCode` shows the code beside an alias too. */
export default function BinChip({ bin, hasCode = false, isLarge = false }) {
  return (
    <View style={[styles.chips, isLarge && styles.wrapping]}>
      {(hasCode || !bin.labelAlias) && <LabelChip text={bin.code} isLarge={isLarge} />}
      {Boolean(bin.labelAlias) && <LabelChip isAlias text={bin.labelAlias} isLarge={isLarge} />}
    </View>
  );
}
