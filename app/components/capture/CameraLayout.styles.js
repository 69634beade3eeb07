import { StyleSheet } from 'react-native';

export default StyleSheet.create({
  controls: { width: '100%', maxWidth: 420, alignSelf: 'center', gap: 14 },
  details: { flexGrow: 1, paddingTop: 8 },
});
