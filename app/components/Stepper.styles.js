import { StyleSheet } from 'react-native';

import { colors, radii } from '../theme';

export default StyleSheet.create({
  stepper: { flexDirection: 'row', alignItems: 'center' },
  // Drawn smaller than the two 44-point touch targets.
  background: {
    position: 'absolute',
    inset: 4,
    backgroundColor: colors.raised,
    borderRadius: radii.tile,
  },
  value: { minWidth: 20, marginHorizontal: -8, textAlign: 'center', pointerEvents: 'none' },
});
