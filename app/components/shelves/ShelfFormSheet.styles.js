import { StyleSheet } from 'react-native';

export default StyleSheet.create({
  location: { gap: 10 },
  suggestions: { flexDirection: 'row', flexWrap: 'wrap', gap: 8 },
  suggestion: { maxWidth: '100%' },
});
