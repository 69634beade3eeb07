import { StyleSheet } from 'react-native';

import { colors, radii } from '../../theme';

export default StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingRight: 4,
    backgroundColor: colors.card,
    borderWidth: 1,
    borderColor: colors.hairline,
    borderRadius: radii.card,
  },
  handle: { width: 52, height: 54, alignItems: 'center', justifyContent: 'center' },
  name: { flex: 1, paddingVertical: 8 },
});
