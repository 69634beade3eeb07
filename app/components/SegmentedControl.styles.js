import { StyleSheet } from 'react-native';

import { colors, radii, sizes } from '../theme';

export default StyleSheet.create({
  control: { flexDirection: 'row', backgroundColor: colors.raised, borderRadius: radii.control },
  option: { flexGrow: 1, minHeight: sizes.touchTarget, padding: 4 },
  pill: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: 12,
    borderRadius: radii.tile,
  },
  selected: { backgroundColor: colors.accent },
});
