import { StyleSheet } from 'react-native';

import { sizes } from '../../theme';

export default StyleSheet.create({
  summary: { gap: 12 },
  list: { paddingHorizontal: sizes.screenMargin, paddingVertical: 4 },
});
