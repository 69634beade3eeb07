import { StyleSheet } from 'react-native';

export default StyleSheet.create({
  footnote: { flexDirection: 'row', gap: 8, paddingHorizontal: 4 },
  text: { flex: 1 },
});
