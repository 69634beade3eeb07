import { StyleSheet } from 'react-native';

import { sizes, typography } from '../../theme';

// The negative margin gives a full touch target the layout height of one line.
const TOUCH_PADDING = (sizes.touchTarget - typography.secondary.lineHeight) / 2;

export default StyleSheet.create({
  summary: {
    flexDirection: 'row',
    alignItems: 'center',
    flexShrink: 1,
    gap: 5,
    paddingVertical: TOUCH_PADDING,
    marginVertical: -TOUCH_PADDING,
  },
  label: { flexShrink: 1 },
});
