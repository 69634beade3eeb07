import { StyleSheet } from 'react-native';

import { colors, radii, sizes } from '../theme';

export default StyleSheet.create({
  button: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.control,
  },
  card: { backgroundColor: colors.card, borderWidth: 1, borderColor: colors.hairline },
  overlay: { backgroundColor: colors.overlay, borderWidth: 1, borderColor: colors.overlayOutline },
  primary: { backgroundColor: colors.accent },
  tinted: { backgroundColor: colors.accentTint },
});
