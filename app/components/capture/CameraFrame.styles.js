import { StyleSheet } from 'react-native';

import { colors, radii } from '../../theme';

export default StyleSheet.create({
  frame: {
    flex: 1,
    marginHorizontal: 10,
    marginBottom: 10,
    borderRadius: radii.sheet,
    backgroundColor: colors.card,
    overflow: 'hidden',
  },
  notice: { position: 'absolute', top: 14, left: 14, right: 14, pointerEvents: 'none' },
});
