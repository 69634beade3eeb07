import { StyleSheet } from 'react-native';

import { colors } from '../theme';

export default StyleSheet.create({
  bar: { backgroundColor: colors.bar, borderTopWidth: 1, borderTopColor: colors.hairline },
  tabs: { flexDirection: 'row' },
  centered: { width: '100%', maxWidth: 520, alignSelf: 'center' },
  tab: {
    flex: 1,
    minHeight: 52,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    paddingTop: 4,
  },
  label: { fontSize: 11 },
});
