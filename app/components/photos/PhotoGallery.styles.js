import { StyleSheet } from 'react-native';

export default StyleSheet.create({
  gallery: { flex: 1, overflow: 'hidden' },
});
