import { StyleSheet } from 'react-native';

export default StyleSheet.create({
  list: { paddingHorizontal: 6 },
});
