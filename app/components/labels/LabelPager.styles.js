import { StyleSheet } from 'react-native';

export default StyleSheet.create({
  // Sized by LabelPager: a scroll view that stretches clamps its offset and loses the page.
  pager: { position: 'absolute', top: 0, left: 0 },
  page: { alignItems: 'center', justifyContent: 'center' },
  arrows: {
    position: 'absolute',
    inset: 0,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    pointerEvents: 'box-none',
  },
});
