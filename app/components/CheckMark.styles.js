import { StyleSheet } from 'react-native';

import { colors, radii } from '../theme';

export default StyleSheet.create({
  box: {
    width: 24,
    height: 24,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.overlay,
    borderWidth: 1.5,
    borderColor: colors.control,
    borderRadius: 7,
  },
  round: { borderRadius: radii.pill },
  checked: { backgroundColor: colors.accent, borderColor: colors.accent },
});
