import { StyleSheet } from 'react-native';

import { colors, radii, sizes } from '../../theme';

export default StyleSheet.create({
  avatar: {
    width: sizes.iconTile,
    height: sizes.iconTile,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.accentTint,
  },
  pending: {
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.control,
    backgroundColor: colors.transparent,
  },
});
