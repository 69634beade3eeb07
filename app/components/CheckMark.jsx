import { View } from 'react-native';

import styles from './CheckMark.styles';
import Icon from './Icon';

/** The drawing of a checkbox or, with `isRound`, a radio button. Its parent takes the press. */
export default function CheckMark({ isChecked, isRound = false }) {
  return (
    <View style={[styles.box, isRound && styles.round, isChecked && styles.checked]}>
      {isChecked && <Icon name="checkmark" size={18} color="onAccent" />}
    </View>
  );
}
