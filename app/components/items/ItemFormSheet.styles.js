import { StyleSheet } from 'react-native';

export default StyleSheet.create({
  row: { flexDirection: 'row', gap: 10 },
  wide: { flex: 4 },
  narrow: { flex: 3 },
});
