import { StyleSheet } from 'react-native';

export default StyleSheet.create({
  card: { alignItems: 'center', gap: 8, paddingHorizontal: 10, paddingTop: 20, paddingBottom: 10 },
  title: { marginTop: 10, textAlign: 'center' },
  centered: { textAlign: 'center' },
  progress: { alignSelf: 'stretch', gap: 10, marginTop: 12 },
});
