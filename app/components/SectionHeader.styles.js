import { StyleSheet } from 'react-native';

import { sizes } from '../theme';

export default StyleSheet.create({
  header: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    marginTop: 8,
    paddingLeft: 4,
  },
  title: { flexGrow: 1, flexShrink: 1, minWidth: 80, paddingVertical: 6 },
});
