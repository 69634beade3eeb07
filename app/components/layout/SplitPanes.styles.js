import { StyleSheet } from 'react-native';

import { colors } from '../../theme';

export default StyleSheet.create({
  row: { flex: 1, flexDirection: 'row', backgroundColor: colors.background },
  column: { flex: 1, backgroundColor: colors.background },
  clip: { overflow: 'hidden' },
  fill: { flex: 1, overflow: 'hidden' },
  divider: { flexBasis: 1, backgroundColor: colors.hairline },
});
