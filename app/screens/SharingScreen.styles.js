import { StyleSheet } from 'react-native';

export default StyleSheet.create({
  banner: { marginTop: 8 },
  notes: { gap: 12, marginTop: 16 },
});
