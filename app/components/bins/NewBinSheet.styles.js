import { StyleSheet } from 'react-native';

export default StyleSheet.create({
  label: { alignItems: 'center', gap: 12, paddingVertical: 6 },
  message: { textAlign: 'center' },
  nextSteps: { flexDirection: 'row', gap: 10 },
  step: { flex: 1 },
});
