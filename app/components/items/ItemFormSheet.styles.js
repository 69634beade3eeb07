import { StyleSheet } from 'react-native';

export default StyleSheet.create({
  row: { flexDirection: 'row', gap: 10 },
  wide: { flex: 2 },
  narrow: { flex: 1 },
});
