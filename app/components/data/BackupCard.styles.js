import { StyleSheet } from 'react-native';

export default StyleSheet.create({
  card: { marginTop: 8 },
  content: { gap: 14, padding: 14 },
  heading: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  titles: { flex: 1, gap: 2 },
});
