import { StyleSheet } from 'react-native';

import { colors, radii, sizes } from '../../theme';

export default StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  field: {
    flex: 1,
    minHeight: sizes.button,
    flexDirection: 'row',
    borderWidth: 1,
    borderColor: colors.overlayOutline,
    borderRadius: radii.button,
    backgroundColor: colors.overlay,
  },
  search: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: 9, paddingLeft: 14 },
  placeholder: { flex: 1, opacity: 0.75 },
  microphone: { width: sizes.touchTarget + 4, alignItems: 'center', justifyContent: 'center' },
});
