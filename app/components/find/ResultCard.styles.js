import { StyleSheet } from 'react-native';

import { colors, radii, sizes } from '../../theme';

export default StyleSheet.create({
  card: {
    marginBottom: 10,
    backgroundColor: colors.card,
    borderWidth: 1,
    borderColor: colors.hairline,
    borderRadius: radii.card,
  },
  selected: { borderColor: colors.accentOutline, backgroundColor: colors.raised },
  summary: { flexDirection: 'row', alignItems: 'center', gap: 12, padding: 12, paddingBottom: 10 },
  texts: { flex: 1, gap: 2 },
  notice: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    marginHorizontal: 12,
    marginBottom: 10,
    paddingLeft: 12,
    paddingRight: 10,
    borderRadius: radii.tile,
    backgroundColor: colors.accentTint,
  },
  noticeText: { flex: 1, paddingVertical: 8 },
  footer: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingHorizontal: 12,
    paddingBottom: 12,
  },
  address: { flex: 1, minHeight: sizes.touchTarget, justifyContent: 'center' },
});
