import { StyleSheet } from 'react-native';

import { colors } from '../../theme';

export default StyleSheet.create({
  card: { borderColor: colors.accentOutline },
  action: { gap: 12, padding: 14 },
});
