import { StyleSheet } from 'react-native';

import { colors, radii } from '../../theme';

export const TILE_PADDING = 6;

export default StyleSheet.create({
  tile: { paddingHorizontal: TILE_PADDING, paddingBottom: 16 },
  photo: { aspectRatio: 1.32, borderRadius: radii.card },
  highlight: {
    position: 'absolute',
    inset: 0,
    borderWidth: 2.5,
    borderColor: colors.accent,
    borderRadius: radii.card,
  },
  chip: { position: 'absolute', left: 10, right: 10, bottom: 10 },
  checkMark: { position: 'absolute', top: 10, right: 10 },
  count: { marginTop: 8, paddingHorizontal: 2 },
  names: { minHeight: 18, paddingHorizontal: 2 },
});
