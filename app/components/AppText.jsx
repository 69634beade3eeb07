import { Text } from 'react-native';

import { colors, MAX_FONT_SCALE, typography } from '../theme';

/** `variant` names an entry of the theme's typography, and `color` one of its colors. */
export default function AppText({ variant = 'body', color = 'text', style, ...props }) {
  return (
    <Text
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      style={[typography[variant], { color: colors[color] }, style]}
      {...props}
    />
  );
}
