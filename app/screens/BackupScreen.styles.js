import { StyleSheet } from 'react-native';

export default StyleSheet.create({
  block: { marginTop: 12 },
  footnote: { paddingHorizontal: 4, paddingTop: 10 },
});
