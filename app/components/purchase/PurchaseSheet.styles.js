import { StyleSheet } from 'react-native';

export default StyleSheet.create({
  usage: { gap: 8, paddingBottom: 4 },
});
