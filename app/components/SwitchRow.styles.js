import { StyleSheet } from 'react-native';

import { colors, MOTION_DURATION_MS, radii } from '../theme';

export default StyleSheet.create({
  track: { width: 51, padding: 2, borderRadius: radii.pill, backgroundColor: colors.outline },
  trackOn: { backgroundColor: colors.accent },
  thumb: {
    width: 27,
    height: 27,
    borderRadius: radii.pill,
    backgroundColor: colors.paper,
    transform: [{ translateX: 0 }],
    transitionProperty: 'transform',
    transitionDuration: `${MOTION_DURATION_MS}ms`,
  },
  thumbOn: { transform: [{ translateX: 20 }] },
});
