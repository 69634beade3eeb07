import { StyleSheet } from 'react-native';

export default StyleSheet.create({
  section: { paddingTop: 14 },
  // Lines up with the check marks of the BinRows below, whose padding is smaller.
  checkMark: { marginRight: -2 },
});
