import { StyleSheet } from 'react-native';

import { sizes } from '../../theme';

export default StyleSheet.create({
  filter: { paddingHorizontal: sizes.screenMargin, paddingBottom: 8 },
  list: { paddingHorizontal: sizes.screenMargin, paddingTop: 4 },
});
