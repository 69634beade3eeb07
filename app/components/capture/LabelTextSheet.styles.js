import { StyleSheet } from 'react-native';

import { colors, fonts } from '../../theme';

export default StyleSheet.create({
  buttons: { flexDirection: 'row', gap: 8 },
  button: { flex: 1 },
  input: { minHeight: 60, fontFamily: fonts.marker, fontSize: 24, color: colors.tape },
});
