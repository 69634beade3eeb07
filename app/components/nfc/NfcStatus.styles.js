import { StyleSheet } from 'react-native';

export default StyleSheet.create({
  container: { alignItems: 'center', gap: 8, paddingBottom: 4 },
  text: { maxWidth: 340, textAlign: 'center' },
});
