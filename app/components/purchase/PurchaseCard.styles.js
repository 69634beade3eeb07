import { StyleSheet } from 'react-native';

import { colors } from '../../theme';

export default StyleSheet.create({
  card: { borderColor: colors.accentOutline },
  content: { gap: 14, padding: 16 },
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: 12 },
  texts: { flexGrow: 100, flexBasis: 150, gap: 1 },
  button: { flexGrow: 1, paddingHorizontal: 20 },
});
