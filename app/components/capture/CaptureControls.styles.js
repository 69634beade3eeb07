import { StyleSheet } from 'react-native';

export default StyleSheet.create({
  done: { width: '100%', maxWidth: 104, paddingHorizontal: 6 },
});
