import { StyleSheet } from 'react-native';

import { sizes } from '../../theme';

const shade = { position: 'absolute', left: 0, right: 0, pointerEvents: 'none' };

export default StyleSheet.create({
  hero: { overflow: 'hidden' },
  topShade: { ...shade, top: 0, height: '30%' },
  bottomShade: { ...shade, bottom: 0, height: '36%' },
  // The pager's counter takes the space at the right.
  chips: {
    position: 'absolute',
    left: sizes.screenMargin,
    right: 78,
    bottom: 2,
    pointerEvents: 'none',
  },
});
