import { StyleSheet } from 'react-native';

import { colors, radii, sizes } from '../../theme';

export default StyleSheet.create({
  card: {
    gap: 16,
    marginHorizontal: sizes.screenMargin,
    padding: 18,
    backgroundColor: colors.card,
    borderWidth: 1,
    borderColor: colors.hairline,
    borderRadius: radii.card,
  },
  message: { textAlign: 'center' },
});
