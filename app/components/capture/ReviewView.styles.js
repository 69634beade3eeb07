import { StyleSheet } from 'react-native';

export default StyleSheet.create({
  chip: { minWidth: 54, alignItems: 'flex-end', justifyContent: 'center' },
  summary: { gap: 14 },
});
