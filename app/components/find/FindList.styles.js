import { StyleSheet } from 'react-native';

import { sizes } from '../../theme';

export default StyleSheet.create({
  content: { paddingHorizontal: sizes.screenMargin, paddingBottom: 16 },
});
