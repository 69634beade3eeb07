import { StyleSheet } from 'react-native';

import { sizes } from '../../theme';

export default StyleSheet.create({
  bar: { pointerEvents: 'box-none' },
  statusBarShade: { position: 'absolute', top: 0, left: 0, right: 0, pointerEvents: 'none' },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: 10,
    paddingTop: 10,
    paddingHorizontal: 16,
    pointerEvents: 'box-none',
  },
  side: { width: sizes.touchTarget, height: sizes.touchTarget },
});
