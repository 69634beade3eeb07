import { View } from 'react-native';
import Animated from 'react-native-reanimated';

import ListRow from './ListRow';
import styles from './SwitchRow.styles';

/** A ListRow that is a switch as a whole, so the entire row is its touch target. */
export default function SwitchRow({ isOn, onChange, ...props }) {
  return (
    <ListRow
      role="switch"
      aria-checked={isOn}
      onPress={() => onChange(!isOn)}
      trailing={
        <View style={[styles.track, isOn && styles.trackOn]}>
          <Animated.View style={[styles.thumb, isOn && styles.thumbOn]} />
        </View>
      }
      {...props}
    />
  );
}
