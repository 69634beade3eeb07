import { StyleSheet } from 'react-native';

import { sizes } from '../../theme';

export default StyleSheet.create({
  margins: { paddingHorizontal: sizes.screenMargin },
});
