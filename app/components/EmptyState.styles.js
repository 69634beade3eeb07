import { StyleSheet } from 'react-native';

const MAX_CONTENT_WIDTH = 340;

export default StyleSheet.create({
  content: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: 28,
    paddingVertical: 24,
  },
  title: { marginTop: 22, width: '100%', maxWidth: MAX_CONTENT_WIDTH, textAlign: 'center' },
  message: { marginTop: 8, width: '100%', maxWidth: MAX_CONTENT_WIDTH, textAlign: 'center' },
  actions: { width: '100%', maxWidth: MAX_CONTENT_WIDTH, gap: 8, marginTop: 24 },
});
