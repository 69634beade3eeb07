import { StyleSheet } from 'react-native';

import { sizes } from '../../theme';

export default StyleSheet.create({
  summary: { paddingHorizontal: sizes.screenMargin, paddingTop: 10 },
  blocks: { gap: 14 },
  texts: { gap: 2 },
  details: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: 8,
    rowGap: 4,
  },
});
