import { StyleSheet } from 'react-native';

export default StyleSheet.create({
  chips: { flexShrink: 1, maxWidth: '100%', flexDirection: 'row', alignItems: 'center', gap: 6 },
  wrapping: { flexWrap: 'wrap' },
});
