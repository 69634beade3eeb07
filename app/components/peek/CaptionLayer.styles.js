import { StyleSheet } from 'react-native';

import { colors } from '../../theme';

export default StyleSheet.create({
  layer: { ...StyleSheet.absoluteFill, pointerEvents: 'box-none' },
  scrim: {
    ...StyleSheet.absoluteFill,
    backgroundColor: colors.scrim,
    opacity: 0.6,
    pointerEvents: 'none',
  },
});
