import { StyleSheet } from 'react-native';

import { colors, radii } from '../../theme';

export default StyleSheet.create({
  row: { flexDirection: 'row', justifyContent: 'space-between', gap: 4 },
  slot: { flex: 1, aspectRatio: 1, maxWidth: 52 },
  photo: { flex: 1 },
  empty: {
    flex: 1,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.outline,
    borderRadius: radii.tile,
  },
  removeMark: {
    position: 'absolute',
    top: -5,
    right: -2,
    width: 18,
    height: 18,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderColor: colors.control,
    borderRadius: radii.pill,
    backgroundColor: colors.raised,
  },
});
