import { StyleSheet } from 'react-native';

import { colors, radii } from '../../theme';

export default StyleSheet.create({
  ring: { padding: 2, borderWidth: 2, borderColor: colors.transparent, borderRadius: radii.card },
  selected: { borderColor: colors.accent },
  frame: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.tile,
    backgroundColor: colors.raised,
    overflow: 'hidden',
  },
});
