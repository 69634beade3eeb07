import { StyleSheet } from 'react-native';

import { sizes } from '../../theme';

export default StyleSheet.create({
  frame: { flexGrow: 1, minHeight: 220, marginHorizontal: -sizes.screenMargin },
  caption: { paddingTop: 8, paddingBottom: 10, textAlign: 'center' },
});
