import { Children, cloneElement } from 'react';
import { View } from 'react-native';

import styles from './ButtonRow.styles';

/** Two Buttons side by side. They stack when their labels do not fit. */
export default function ButtonRow({ children }) {
  return (
    <View style={styles.row}>
      {Children.map(children, (button) => cloneElement(button, { style: styles.button }))}
    </View>
  );
}
