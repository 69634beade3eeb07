import { StyleSheet } from 'react-native';

export default StyleSheet.create({
  missing: { alignItems: 'center', justifyContent: 'center', gap: 16, padding: 32 },
  message: { maxWidth: 320, textAlign: 'center' },
});
