import { StyleSheet } from 'react-native';

import { colors, radii, sizes } from '../../theme';

export default StyleSheet.create({
  cover: { position: 'absolute', inset: 0, overflow: 'hidden' },
  backdrop: { position: 'absolute', inset: 0, backgroundColor: colors.scrim },
  fill: { flex: 1 },
  anchor: { flex: 1, alignItems: 'center', justifyContent: 'flex-end', pointerEvents: 'box-none' },
  panel: {
    flexShrink: 1,
    width: '100%',
    maxWidth: 520,
    backgroundColor: colors.sheet,
    borderColor: colors.hairline,
    borderWidth: 1,
    borderBottomWidth: 0,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
  },
  header: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    paddingTop: 20,
    paddingBottom: 8,
    paddingLeft: sizes.screenMargin + 2,
    paddingRight: 8,
  },
  handle: {
    position: 'absolute',
    top: 9,
    left: '50%',
    width: 38,
    height: 5,
    marginLeft: -19,
    borderRadius: radii.pill,
    backgroundColor: colors.outline,
  },
  titles: { flex: 1, gap: 2, paddingTop: 8 },
  scroll: { flexGrow: 0 },
  content: { gap: 16, paddingHorizontal: sizes.screenMargin, paddingVertical: 4 },
  footer: { gap: 8, paddingHorizontal: sizes.screenMargin, paddingTop: 16 },
});
