import { StyleSheet } from 'react-native';

import { colors, radii } from '../../theme';

export default StyleSheet.create({
  meter: { flexDirection: 'row', gap: 5 },
  segment: { flex: 1, height: 6, borderRadius: radii.pill, backgroundColor: colors.outline },
  used: { backgroundColor: colors.accent },
});
