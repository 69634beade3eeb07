import { StyleSheet } from 'react-native';

import { colors } from '../../theme';

export default StyleSheet.create({
  bar: { position: 'absolute', top: 0, left: 0, right: 0 },
  solid: { backgroundColor: colors.background, borderBottomWidth: 1, borderColor: colors.hairline },
});
