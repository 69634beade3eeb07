import { StyleSheet } from 'react-native';

import { colors, radii } from '../theme';

export default StyleSheet.create({
  row: { flexDirection: 'row', gap: 8 },
  tile: {
    flex: 1,
    alignItems: 'center',
    gap: 5,
    paddingHorizontal: 2,
    paddingVertical: 11,
    backgroundColor: colors.card,
    borderWidth: 1,
    borderColor: colors.hairline,
    borderRadius: radii.card,
  },
  title: { textAlign: 'center' },
});
