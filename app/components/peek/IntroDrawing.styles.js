import { StyleSheet } from 'react-native';

import { colors, fonts, radii } from '../../theme';

export default StyleSheet.create({
  drawing: { alignItems: 'center' },
  caption: {
    position: 'absolute',
    top: 16,
    width: 148,
    paddingHorizontal: 12,
    paddingVertical: 8,
    borderWidth: 1,
    borderColor: colors.outline,
    borderRadius: radii.card,
    backgroundColor: colors.raised,
  },
  line: { fontFamily: fonts.medium, fontSize: 13, lineHeight: 18 },
});
