import { StyleSheet } from 'react-native';

import { colors, sizes } from '../../theme';

export default StyleSheet.create({
  fill: { flex: 1 },
  list: { paddingHorizontal: sizes.screenMargin, paddingBottom: 24 },
  selected: { backgroundColor: colors.accentTint },
  thumbnails: { minHeight: 46, flexDirection: 'row', alignItems: 'center', gap: 4 },
});
