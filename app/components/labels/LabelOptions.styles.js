import { StyleSheet } from 'react-native';

export default StyleSheet.create({
  // A 44-point control reaches into the row's padding, so that all rows have one height.
  control: { marginVertical: -6, marginRight: -4 },
  hint: { marginTop: 8, paddingHorizontal: 4 },
});
