import { StyleSheet } from 'react-native';

import { sizes } from '../theme';

export default StyleSheet.create({
  header: { paddingHorizontal: sizes.screenMargin, paddingTop: 12, paddingBottom: 6, gap: 4 },
  row: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
  },
  title: { flexGrow: 1 },
  actions: { flexDirection: 'row', gap: 8 },
});
