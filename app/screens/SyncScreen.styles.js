import { StyleSheet } from 'react-native';

export default StyleSheet.create({
  content: { gap: 16 },
});
