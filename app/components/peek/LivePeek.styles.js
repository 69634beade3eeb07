import { StyleSheet } from 'react-native';

import { colors } from '../../theme';

const MAX_CONTROLS_WIDTH = 520;

export default StyleSheet.create({
  view: {
    flex: 1,
    justifyContent: 'space-between',
    overflow: 'hidden',
    backgroundColor: colors.background,
  },
  camera: StyleSheet.absoluteFill,
  bottomBar: { flexShrink: 1, alignItems: 'center', pointerEvents: 'box-none' },
  controls: {
    flexShrink: 1,
    width: '100%',
    maxWidth: MAX_CONTROLS_WIDTH,
    gap: 12,
    paddingHorizontal: 16,
    paddingBottom: 14,
    pointerEvents: 'box-none',
  },
});
