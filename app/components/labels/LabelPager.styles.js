import { StyleSheet } from 'react-native';

export default StyleSheet.create({
  pager: { position: 'absolute', inset: 0 },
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
