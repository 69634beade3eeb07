import { Children, Fragment } from 'react';
import { View } from 'react-native';

import styles from './Card.styles';

/** A group of rows, with a hairline between its direct children. */
export default function Card({ children, style }) {
  return (
    <View style={[styles.card, style]}>
      {Children.toArray(children).map((child, index) => (
        <Fragment key={child.key}>
          {index > 0 && <View style={styles.separator} />}
          {child}
        </Fragment>
      ))}
    </View>
  );
}
