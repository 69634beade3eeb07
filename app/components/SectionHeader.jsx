import { View } from 'react-native';

import AppText from './AppText';
import styles from './SectionHeader.styles';

/** The uppercase label above a card. `children` are its actions, at the right. */
export default function SectionHeader({ title, children }) {
  return (
    <View style={styles.header}>
      <AppText role="heading" variant="section" color="secondaryText" style={styles.title}>
        {title}
      </AppText>
      {children}
    </View>
  );
}
