import { StyleSheet } from 'react-native';

import { fonts } from '../../theme';
import { CAPTION_METRICS } from '../../utils/peek/captionGeometry';

export default StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: 6,
    marginBottom: 3,
  },
  chip: { flexShrink: 1 },
  text: { fontFamily: fonts.medium, fontSize: 13, lineHeight: CAPTION_METRICS.lineHeight },
  count: { flexShrink: 0, fontFamily: fonts.bold, fontSize: 12 },
  match: { fontFamily: fonts.bold },
});
