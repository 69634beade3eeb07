import { StyleSheet } from 'react-native';

export default StyleSheet.create({
  summary: { gap: 4, paddingHorizontal: 4, paddingTop: 10, paddingBottom: 16 },
});
