import { StyleSheet } from 'react-native';

export default StyleSheet.create({
  row: { minHeight: 60, flexDirection: 'row', alignItems: 'center', paddingRight: 8 },
  leading: { width: 50, alignSelf: 'stretch', alignItems: 'center', justifyContent: 'center' },
  texts: { flex: 1, alignSelf: 'stretch', justifyContent: 'center', gap: 3, paddingVertical: 9 },
  details: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: 8,
    rowGap: 3,
  },
  brand: { flexShrink: 1 },
});
