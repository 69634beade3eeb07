import { StyleSheet } from 'react-native';

export default StyleSheet.create({
  address: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: 8,
    rowGap: 3,
  },
  path: { flexShrink: 1 },
});
