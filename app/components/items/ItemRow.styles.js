import { StyleSheet } from 'react-native';

import { colors } from '../../theme';

export default StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  content: {
    minHeight: 50,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingHorizontal: 14,
    paddingVertical: 12,
  },
  control: { flex: 1 },
  pressed: { backgroundColor: colors.raised },
  texts: { flex: 1, gap: 2 },
  putBack: { marginRight: 10, marginVertical: 8 },
});
