import { StyleSheet } from 'react-native';

import { colors, radii } from '../../theme';

export default StyleSheet.create({
  frame: { borderRadius: radii.tile, backgroundColor: colors.raised, overflow: 'hidden' },
  image: { position: 'absolute', inset: 0 },
});
