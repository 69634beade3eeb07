import { StyleSheet } from 'react-native';

import { colors } from '../theme';

export default StyleSheet.create({
  pill: {
    flexShrink: 1,
    minHeight: 34,
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'center',
    gap: 6,
    paddingHorizontal: 14,
    paddingVertical: 5,
    borderWidth: 1,
    borderColor: colors.accentOutline,
    borderRadius: 17,
    backgroundColor: colors.accentSurface,
    pointerEvents: 'none',
  },
  message: { flexShrink: 1, textAlign: 'center' },
});
