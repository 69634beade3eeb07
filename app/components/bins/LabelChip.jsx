import { Text, View } from 'react-native';

import styles from './LabelChip.styles';

const MAX_CHIP_FONT_SCALE = 1.4;

/** A printed code drawn as its sticker or, with `isAlias`, a handwritten label drawn as tape. */
export default function LabelChip({ text, isAlias = false, isLarge = false }) {
  return (
    <View style={[styles.chip, isAlias ? styles.tape : styles.sticker, isLarge && styles.large]}>
      <Text
        numberOfLines={1}
        maxFontSizeMultiplier={MAX_CHIP_FONT_SCALE}
        style={[isAlias ? styles.aliasText : styles.codeText, isLarge && styles.largeText]}
      >
        {text}
      </Text>
    </View>
  );
}
