import { StyleSheet } from 'react-native';

import { colors, radii, sizes } from '../../theme';

export default StyleSheet.create({
  strip: { marginHorizontal: -sizes.screenMargin },
  content: { gap: 8, paddingHorizontal: sizes.screenMargin },
  grid: { flexDirection: 'row', flexWrap: 'wrap', paddingVertical: sizes.screenMargin },
  gridTile: { width: '32%', height: 180 },
  photo: { width: 104, height: 86 },
  addTile: {
    minWidth: 96,
    height: 86,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 4,
    paddingHorizontal: 8,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.outline,
    borderRadius: radii.tile,
  },
  addLabel: { textAlign: 'center' },
});
