import { StyleSheet } from 'react-native';

export default StyleSheet.create({
  title: {
    maxWidth: '100%',
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'center',
    columnGap: 6,
  },
  chip: { maxWidth: '100%' },
});
