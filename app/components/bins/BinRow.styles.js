import { StyleSheet } from 'react-native';

import { colors } from '../../theme';

export default StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingHorizontal: 12,
    paddingVertical: 10,
  },
  pressed: { backgroundColor: colors.raised },
  texts: { flex: 1, gap: 2 },
});
