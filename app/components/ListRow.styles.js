import { StyleSheet } from 'react-native';

import { colors } from '../theme';

export default StyleSheet.create({
  row: {
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingHorizontal: 14,
    paddingVertical: 10,
  },
  pressed: { backgroundColor: colors.raised },
  // The value drops below the title when both do not fit on one line.
  body: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    columnGap: 12,
    rowGap: 2,
  },
  texts: { flexGrow: 1, flexShrink: 1, gap: 2 },
});
