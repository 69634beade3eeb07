import { useState } from 'react';
import { TextInput, View } from 'react-native';

import { colors, MAX_FONT_SCALE } from '../theme';
import AppText from './AppText';
import Icon from './Icon';
import styles from './TextField.styles';

/**
 * A labelled input with its `error` or `hint` below. With `isLabelHidden` only a screen reader
 * gets the label. `trailing` holds buttons inside the frame. Other props go to the TextInput.
 */
export default function TextField({
  label,
  isLabelHidden = false,
  error,
  hint,
  icon,
  trailing,
  containerStyle,
  style,
  ...props
}) {
  const [isFocused, setIsFocused] = useState(false);
  const note = error || hint;

  return (
    <View style={[styles.field, containerStyle]}>
      {!isLabelHidden && (
        <AppText aria-hidden variant="section" color="secondaryText" style={styles.text}>
          {label}
        </AppText>
      )}
      <View style={[styles.frame, isFocused && styles.focused, Boolean(error) && styles.invalid]}>
        {icon && <Icon name={icon} size={20} color="secondaryText" />}
        <TextInput
          aria-label={label}
          keyboardAppearance="dark"
          placeholderTextColor={colors.secondaryText}
          selectionColor={colors.accent}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          style={[styles.input, style]}
          {...props}
        />
        {trailing}
      </View>
      {Boolean(note) && (
        <AppText
          aria-live="polite"
          variant="secondary"
          color={error ? 'danger' : 'secondaryText'}
          style={styles.text}
        >
          {note}
        </AppText>
      )}
    </View>
  );
}
