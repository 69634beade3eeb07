import { StyleSheet } from 'react-native';

import { colors, radii } from '../theme';

export default StyleSheet.create({
  card: {
    backgroundColor: colors.card,
    borderWidth: 1,
    borderColor: colors.hairline,
    borderRadius: radii.card,
    overflow: 'hidden',
  },
  separator: { height: 1, backgroundColor: colors.hairline },
});
