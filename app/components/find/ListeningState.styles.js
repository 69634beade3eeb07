import { StyleSheet } from 'react-native';

import { colors } from '../../theme';

export default StyleSheet.create({
  microphone: { width: 140, height: 140, alignItems: 'center', justifyContent: 'center' },
  halo: {
    position: 'absolute',
    width: 116,
    height: 116,
    borderRadius: 44,
    backgroundColor: colors.accentTint,
  },
  core: {
    width: 84,
    height: 84,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 3,
    borderColor: colors.accent,
    borderRadius: 30,
    backgroundColor: colors.background,
    boxShadow: `0 0 22px ${colors.accentGlow}`,
  },
});
