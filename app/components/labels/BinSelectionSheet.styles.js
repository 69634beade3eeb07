import { StyleSheet } from 'react-native';

import { sizes } from '../../theme';

export default StyleSheet.create({
  list: { paddingHorizontal: sizes.screenMargin, paddingVertical: 4 },
});
