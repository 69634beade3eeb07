import { StyleSheet } from 'react-native';

import { colors, radii } from '../../theme';
import { CAPTION_METRICS } from '../../utils/peek/captionGeometry';

const { stemLength, paddingVertical } = CAPTION_METRICS;
const BORDER_WIDTH = 1;
const STEM_WIDTH = 2;
const cardPadding = { paddingHorizontal: 9, paddingVertical: paddingVertical - BORDER_WIDTH };

/** Keeps the stem off the rounded corners. */
export const STEM_INSET = radii.card;

export default StyleSheet.create({
  caption: { position: 'absolute', top: 0, left: 0 },
  touchArea: { flex: 1 },
  card: {
    flex: 1,
    justifyContent: 'center',
    borderWidth: BORDER_WIDTH,
    borderColor: colors.overlayOutline,
    borderRadius: radii.card,
    backgroundColor: colors.overlay,
  },
  full: cardPadding,
  line: cardPadding,
  chip: { alignItems: 'center', paddingHorizontal: 2, borderRadius: 8 },
  matchCard: { borderColor: colors.accent, backgroundColor: colors.card },
  stem: {
    position: 'absolute',
    left: -STEM_WIDTH / 2,
    width: STEM_WIDTH,
    height: stemLength - 4,
    borderRadius: STEM_WIDTH / 2,
    backgroundColor: colors.text,
    pointerEvents: 'none',
  },
  above: { top: '100%' },
  below: { bottom: '100%' },
  matchStem: { backgroundColor: colors.accent },
});
