import { StyleSheet } from 'react-native';

import { colors, sizes } from '../../theme';

export default StyleSheet.create({
  container: { flex: 1, backgroundColor: colors.background },
  margins: { paddingHorizontal: sizes.screenMargin },
});
