import { StyleSheet } from 'react-native';

export default StyleSheet.create({
  content: { gap: 12 },
  action: { gap: 12, padding: 14 },
});
