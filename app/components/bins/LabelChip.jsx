import { Text, View } from 'react-native';

import styles from './LabelChip.styles';

const MAX_CHIP_FONT_SCALE = 1.4;
/** A longer label on a large chip wraps at a smaller size, so that it can be read whole. */
const MAX_LARGE_TEXT_LENGTH = 9;

/** A printed code drawn as its sticker or, with `isAlias`, a handwritten label drawn as tape. */
export default function LabelChip({ text, isAlias = false, isLarge = false }) {
  return (
    <View style={[styles.chip, isAlias ? styles.tape : styles.sticker, isLarge && styles.large]}>
      <Text
        numberOfLines={isLarge ? undefined : 1}
        maxFontSizeMultiplier={MAX_CHIP_FONT_SCALE}
        style={[
          isAlias ? styles.aliasText : styles.codeText,
          isLarge && (text.length > MAX_LARGE_TEXT_LENGTH ? styles.wrappedText : styles.largeText),
        ]}
      >
        {text}
      </Text>
    </View>
  );
}
