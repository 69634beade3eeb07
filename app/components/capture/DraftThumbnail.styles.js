import { StyleSheet } from 'react-native';

import { colors, radii } from '../../theme';

export default StyleSheet.create({
  frame: {
    position: 'absolute',
    inset: 0,
    borderRadius: radii.tile,
    backgroundColor: colors.raised,
    overflow: 'hidden',
  },
  pending: {
    position: 'absolute',
    inset: 0,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.scrim,
  },
  failed: {
    position: 'absolute',
    left: 3,
    bottom: 3,
    borderRadius: radii.pill,
    backgroundColor: colors.background,
  },
});
