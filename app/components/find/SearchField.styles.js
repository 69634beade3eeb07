import { StyleSheet } from 'react-native';

export default StyleSheet.create({
  field: { marginTop: 8 },
});
