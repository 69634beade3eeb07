import { StyleSheet } from 'react-native';

import { colors } from '../../theme';

export default StyleSheet.create({
  button: {
    width: 56,
    height: 56,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 3,
    borderColor: colors.accent,
    borderRadius: 21,
    backgroundColor: colors.background,
    boxShadow: `0 0 16px ${colors.accentGlow}`,
  },
});
