import { StyleSheet } from 'react-native';

export default StyleSheet.create({
  row: { flexGrow: 1, justifyContent: 'center', gap: 6 },
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: 8 },
  small: { width: 58, height: 58 },
  large: { width: 148, height: 124 },
});
