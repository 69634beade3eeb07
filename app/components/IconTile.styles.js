import { StyleSheet } from 'react-native';

import { colors, radii, sizes } from '../theme';

export default StyleSheet.create({
  tile: {
    width: sizes.iconTile,
    height: sizes.iconTile,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.tile,
    backgroundColor: colors.accentTint,
  },
  large: { width: 76, height: 76, borderRadius: radii.sheet },
  danger: { backgroundColor: colors.dangerTint },
});
