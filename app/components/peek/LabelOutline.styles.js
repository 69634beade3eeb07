import { StyleSheet } from 'react-native';

import { colors } from '../../theme';

export const OUTLINE_RADIUS = 12;

const overlay = { position: 'absolute', top: 0, left: 0, pointerEvents: 'none' };

export default StyleSheet.create({
  outline: {
    ...overlay,
    borderWidth: 3,
    borderColor: colors.accent,
    borderRadius: OUTLINE_RADIUS,
    boxShadow: `0 0 22px 4px ${colors.accentGlow}`,
  },
  // iOS draws the border of a clipping view on the GPU, and any other into a bitmap of its size.
  spotlight: { ...overlay, borderColor: colors.scrim, overflow: 'hidden' },
});
