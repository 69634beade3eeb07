import { StyleSheet } from 'react-native';

import { colors, sizes } from '../../theme';

export default StyleSheet.create({
  list: { paddingHorizontal: sizes.screenMargin, paddingBottom: 24 },
  selected: { backgroundColor: colors.accentTint },
  thumbnails: { minHeight: 46, flexDirection: 'row', alignItems: 'center', gap: 4 },
});
