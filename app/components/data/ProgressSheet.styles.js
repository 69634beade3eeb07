import { StyleSheet } from 'react-native';

export default StyleSheet.create({
  row: { minHeight: 36, flexDirection: 'row', alignItems: 'center', gap: 8, paddingHorizontal: 2 },
  bar: { flex: 1 },
  status: { minWidth: 44, alignItems: 'flex-end' },
});
