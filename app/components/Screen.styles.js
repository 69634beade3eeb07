import { StyleSheet } from 'react-native';

import { colors, sizes } from '../theme';

export default StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.background },
  body: { flex: 1 },
  content: { flexGrow: 1, paddingHorizontal: sizes.screenMargin, paddingBottom: 12 },
  footer: { gap: 8, paddingHorizontal: sizes.screenMargin, paddingTop: 10 },
});
