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
  side: { flexGrow: 1, flexShrink: 0, minWidth: sizes.touchTarget, flexDirection: 'row', gap: 8 },
  right: { justifyContent: 'flex-end' },
  center: { flexShrink: 1, alignItems: 'center', minWidth: 0 },
});
