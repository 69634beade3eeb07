import { StyleSheet } from 'react-native';

import { colors } from '../../theme';

export default StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    padding: 11,
    borderWidth: 1,
    borderColor: colors.accentOutline,
    borderRadius: 20,
    backgroundColor: colors.card,
  },
  summary: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: 12 },
  texts: { flex: 1, gap: 3 },
  destination: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: 7,
    rowGap: 3,
  },
  path: { flexShrink: 1 },
  removed: { flex: 1, paddingLeft: 6 },
});
