import { StyleSheet } from 'react-native';

import { colors } from '../theme';

export default StyleSheet.create({
  row: {
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingHorizontal: 14,
    paddingVertical: 10,
  },
  pressed: { backgroundColor: colors.raised },
  texts: { flex: 1, gap: 2 },
  value: { maxWidth: '42%', textAlign: 'right' },
});
