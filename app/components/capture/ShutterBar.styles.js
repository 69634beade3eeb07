import { StyleSheet } from 'react-native';

import { colors } from '../../theme';

export default StyleSheet.create({
  bar: { flexDirection: 'row', alignItems: 'center', gap: 12, paddingVertical: 8 },
  left: { flex: 1, alignItems: 'flex-start' },
  right: { flex: 1, alignItems: 'flex-end' },
  shutter: {
    width: 80,
    height: 80,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 4,
    borderColor: colors.accent,
    borderRadius: 30,
    backgroundColor: colors.background,
    boxShadow: `0 0 22px ${colors.accentGlow}`,
  },
  pressed: { backgroundColor: colors.accentGlow, transform: [{ scale: 0.94 }] },
});
