import { StyleSheet } from 'react-native';

export default StyleSheet.create({
  chip: { minWidth: 54, maxWidth: 104, alignItems: 'flex-end', justifyContent: 'center' },
  summary: { gap: 14 },
});
