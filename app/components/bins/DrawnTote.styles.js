import { StyleSheet } from 'react-native';

export default StyleSheet.create({
  backdrop: { position: 'absolute', inset: 0 },
});
