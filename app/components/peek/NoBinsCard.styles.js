import { StyleSheet } from 'react-native';

import { colors } from '../../theme';

export default StyleSheet.create({
  card: {
    flexGrow: 0,
    borderWidth: 1,
    borderColor: colors.overlayOutline,
    borderRadius: 20,
    backgroundColor: colors.card,
  },
  content: { gap: 6, padding: 18 },
  action: { marginTop: 10 },
});
