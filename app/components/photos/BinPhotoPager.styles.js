import { StyleSheet } from 'react-native';

import { colors, radii, sizes } from '../../theme';

export default StyleSheet.create({
  pager: { position: 'absolute', inset: 0 },
  // Above the shade that Bin Detail draws over the photo.
  counter: {
    position: 'absolute',
    zIndex: 1,
    right: sizes.screenMargin,
    bottom: 8,
    paddingHorizontal: 8,
    paddingVertical: 3,
    borderRadius: radii.pill,
    backgroundColor: colors.scrim,
    pointerEvents: 'none',
  },
});
