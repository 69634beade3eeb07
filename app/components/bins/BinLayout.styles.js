import { StyleSheet } from 'react-native';

import { colors } from '../../theme';

export default StyleSheet.create({
  container: { flex: 1, flexDirection: 'row', backgroundColor: colors.background },
  column: { flex: 1 },
});
