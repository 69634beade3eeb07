import { StyleSheet } from 'react-native';

import { sizes } from '../theme';

export default StyleSheet.create({
  list: { paddingHorizontal: sizes.screenMargin, paddingBottom: 12 },
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: 8 },
  action: { flexGrow: 1, paddingHorizontal: 10 },
});
