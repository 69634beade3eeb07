import { StyleSheet } from 'react-native';

export default StyleSheet.create({
  progress: { gap: 8, paddingHorizontal: 4 },
});
