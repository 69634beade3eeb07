import { StyleSheet } from 'react-native';

import { colors, radii, sizes } from '../../theme';

export default StyleSheet.create({
  fill: { flex: 1 },
  list: { paddingHorizontal: sizes.screenMargin, paddingBottom: 8 },
  hint: {
    padding: 20,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.outline,
    borderRadius: radii.card,
    textAlign: 'center',
  },
});
