import { StyleSheet } from 'react-native';

import { colors, radii } from '../../theme';

export default StyleSheet.create({
  photo: {
    height: 240,
    borderRadius: radii.card,
    backgroundColor: colors.raised,
    overflow: 'hidden',
  },
});
