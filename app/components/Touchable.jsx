import { useRef } from 'react';
import { Pressable } from 'react-native';

import styles from './Touchable.styles';

/**
 * The base of every control. While the promise that `onPress` returned is pending, further presses
 * are ignored, so a double tap acts once.
 */
export default function Touchable({
  onPress,
  style,
  pressedStyle = styles.pressed,
  isDisabled = false,
  ...props
}) {
  const isPending = useRef(false);

  async function handlePress() {
    if (isPending.current) return;
    const result = onPress();
    if (typeof result?.then !== 'function') return;
    isPending.current = true;
    try {
      await result;
    } finally {
      isPending.current = false;
    }
  }

  return (
    <Pressable
      role="button"
      disabled={isDisabled}
      onPress={handlePress}
      style={({ pressed }) => [style, pressed && pressedStyle, isDisabled && styles.disabled]}
      {...props}
    />
  );
}
