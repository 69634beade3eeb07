import { StyleSheet } from 'react-native';

import { sizes } from '../theme';

export default StyleSheet.create({
  header: {
    minHeight: 64,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    paddingHorizontal: sizes.screenMargin,
    paddingVertical: 10,
  },
  left: { flexGrow: 1, alignItems: 'flex-start' },
  right: { flexGrow: 1, alignItems: 'flex-end' },
  // An empty side takes a button's width too, which keeps the title centred.
  actions: { minWidth: sizes.touchTarget, flexDirection: 'row', gap: 8 },
  center: { flexShrink: 1, alignItems: 'center', minWidth: 0 },
});
