import { StyleSheet } from 'react-native';

export default StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 10, paddingLeft: 14, paddingRight: 12 },
  texts: { flex: 1, paddingVertical: 12 },
  note: { marginTop: 1, marginBottom: 7 },
});
