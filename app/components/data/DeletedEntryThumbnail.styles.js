import { StyleSheet } from 'react-native';

import { colors, radii } from '../../theme';

export const THUMBNAIL_SIZE = 56;

export default StyleSheet.create({
  tile: {
    width: THUMBNAIL_SIZE,
    height: THUMBNAIL_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.tile,
    backgroundColor: colors.raised,
  },
});
