import { StyleSheet } from 'react-native';

export default StyleSheet.create({
  label: { alignItems: 'center', gap: 12, paddingVertical: 6 },
  message: { textAlign: 'center' },
});
