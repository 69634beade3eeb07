import { StyleSheet } from 'react-native';

export default StyleSheet.create({
  version: { marginTop: 20, marginBottom: 8, textAlign: 'center' },
});
