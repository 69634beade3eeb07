import { StyleSheet } from 'react-native';

import { colors, radii, sizes } from '../theme';

export default StyleSheet.create({
  button: {
    minHeight: sizes.button,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 8,
    paddingHorizontal: 16,
    paddingVertical: 6,
    borderRadius: radii.button,
  },
  compact: {
    minHeight: sizes.touchTarget,
    minWidth: sizes.touchTarget,
    gap: 6,
    paddingHorizontal: 14,
    borderRadius: radii.control,
  },
  primary: { backgroundColor: colors.accent },
  secondary: { backgroundColor: colors.raised, borderWidth: 1, borderColor: colors.hairline },
  outline: {
    backgroundColor: colors.accentSurface,
    borderWidth: 1,
    borderColor: colors.accentOutline,
  },
  plain: { paddingHorizontal: 4 },
  danger: { backgroundColor: colors.dangerTint },
  label: { flexShrink: 1, textAlign: 'center' },
});
