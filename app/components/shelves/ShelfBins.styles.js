import { StyleSheet } from 'react-native';

import { TILE_PADDING } from './BinTile.styles';
import { sizes } from '../../theme';

export default StyleSheet.create({
  fill: { flex: 1 },
  grid: { paddingHorizontal: sizes.screenMargin - TILE_PADDING, paddingTop: 2 },
});
