import { StyleSheet } from 'react-native';

import { colors, radii, sizes } from '../theme';

export default StyleSheet.create({
  anchor: {
    position: 'absolute',
    left: sizes.screenMargin,
    right: sizes.screenMargin,
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
  toast: {
    width: '100%',
    maxWidth: 440,
    minHeight: sizes.button,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingLeft: 14,
    paddingRight: 10,
    backgroundColor: colors.hairline,
    borderWidth: 1,
    borderColor: colors.outline,
    borderRadius: radii.button,
    boxShadow: `0 8px 24px ${colors.scrim}`,
  },
  error: { backgroundColor: colors.dangerSurface, borderColor: colors.danger, paddingRight: 2 },
  passive: { pointerEvents: 'none' },
  message: { flex: 1, paddingVertical: 12 },
});
