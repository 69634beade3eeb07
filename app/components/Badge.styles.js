import { StyleSheet } from 'react-native';

import { colors } from '../theme';

export default StyleSheet.create({
  badge: {
    flexShrink: 1,
    maxWidth: '100%',
    paddingHorizontal: 8,
    paddingVertical: 2,
    borderRadius: 8,
    backgroundColor: colors.accentTint,
  },
  muted: { backgroundColor: colors.hairline },
});
