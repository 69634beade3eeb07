import { View } from 'react-native';

import styles from './ActionTiles.styles';
import AppText from './AppText';
import Icon from './Icon';
import Touchable from './Touchable';

const MAX_LABEL_FONT_SCALE = 1.3;

/** A row of equal buttons: `{ icon, title, isDanger?, isDisabled?, onPress }`. */
export default function ActionTiles({ actions }) {
  return (
    <View style={styles.row}>
      {actions.map(({ icon, title, isDanger, ...props }) => (
        <Touchable key={title} aria-label={title} style={styles.tile} {...props}>
          <Icon name={icon} size={21} color={isDanger ? 'danger' : 'accent'} />
          <AppText
            variant="caption"
            maxFontSizeMultiplier={MAX_LABEL_FONT_SCALE}
            style={styles.title}
          >
            {title}
          </AppText>
        </Touchable>
      ))}
    </View>
  );
}
