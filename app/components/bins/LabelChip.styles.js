import { StyleSheet } from 'react-native';

import { colors, fonts, radii } from '../../theme';

export default StyleSheet.create({
  chip: { maxWidth: '100%', paddingHorizontal: 7, borderRadius: radii.chip },
  sticker: { backgroundColor: colors.sticker },
  tape: { flexShrink: 1, backgroundColor: colors.tape, borderRadius: 2 },
  large: { paddingHorizontal: 12, borderRadius: 8 },
  codeText: { fontFamily: fonts.extraBold, fontSize: 13, lineHeight: 21, color: colors.onSticker },
  aliasText: { fontFamily: fonts.marker, fontSize: 13, lineHeight: 21, color: colors.onTape },
  wrappedText: { fontSize: 16, lineHeight: 20, paddingVertical: 9 },
  largeText: { fontSize: 24, lineHeight: 38 },
});
