import { StyleSheet } from 'react-native';

import { colors, radii } from '../../theme';

export default StyleSheet.create({
  tiles: { flexDirection: 'row', flexWrap: 'wrap', gap: 8 },
  tile: {
    flexGrow: 1,
    minWidth: '28%',
    alignItems: 'center',
    paddingHorizontal: 4,
    paddingVertical: 12,
    borderRadius: radii.tile,
    backgroundColor: colors.raised,
  },
});
