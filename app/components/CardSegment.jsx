import { View } from 'react-native';

import styles from './CardSegment.styles';

/** One row of a Card whose rows a virtualized list renders separately. */
export default function CardSegment({ isFirst, isLast, children }) {
  return (
    <View style={[styles.segment, isFirst && styles.first, isLast && styles.last]}>{children}</View>
  );
}
