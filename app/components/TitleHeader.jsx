import { View } from 'react-native';

import AppText from './AppText';
import styles from './TitleHeader.styles';

const MAX_TITLE_FONT_SCALE = 1.3;

/** The large title of a tab, with `actions` at its right and `children` below. */
export default function TitleHeader({ title, actions, children }) {
  return (
    <View style={styles.header}>
      <View style={styles.row}>
        <AppText
          role="heading"
          variant="title"
          maxFontSizeMultiplier={MAX_TITLE_FONT_SCALE}
          style={styles.title}
        >
          {title}
        </AppText>
        <View style={styles.actions}>{actions}</View>
      </View>
      {children}
    </View>
  );
}
