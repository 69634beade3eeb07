import { StyleSheet } from 'react-native';

import { colors } from '../../theme';

export default StyleSheet.create({
  pane: { flex: 1, backgroundColor: colors.bar },
});
