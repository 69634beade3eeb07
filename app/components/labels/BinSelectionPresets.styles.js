import { StyleSheet } from 'react-native';

export default StyleSheet.create({
  presets: { flexDirection: 'row', flexWrap: 'wrap', gap: 8 },
  preset: { flexGrow: 1, maxWidth: '100%' },
});
