import { StyleSheet } from 'react-native';

import { colors, radii } from '../../theme';

export default StyleSheet.create({
  targetArea: {
    position: 'absolute',
    inset: 0,
    alignItems: 'center',
    justifyContent: 'center',
    pointerEvents: 'none',
  },
  target: {
    width: '78%',
    maxHeight: '58%',
    aspectRatio: 1.9,
    borderWidth: 3,
    borderColor: colors.accent,
    borderRadius: radii.button,
    boxShadow: `0 0 18px ${colors.accentGlow}`,
  },
});
