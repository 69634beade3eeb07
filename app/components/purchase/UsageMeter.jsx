import times from 'lodash/times';
import { View } from 'react-native';

import styles from './UsageMeter.styles';
import { FREE_BIN_LIMIT } from '../../utils/records/limits';

/** One segment for each free bin. Decorative: the text beside it gives the count. */
export default function UsageMeter({ binCount }) {
  return (
    <View aria-hidden style={styles.meter}>
      {times(FREE_BIN_LIMIT, (index) => (
        <View key={index} style={[styles.segment, index < binCount && styles.used]} />
      ))}
    </View>
  );
}
