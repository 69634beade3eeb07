import { StyleSheet } from 'react-native';

import { colors, radii } from '../theme';

export default StyleSheet.create({
  banner: {
    flexDirection: 'row',
    gap: 10,
    padding: 14,
    borderRadius: radii.card,
    backgroundColor: colors.accentTint,
  },
  error: { backgroundColor: colors.dangerTint },
  body: { flex: 1, gap: 3, paddingTop: 1 },
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: 8, marginTop: 8 },
});
