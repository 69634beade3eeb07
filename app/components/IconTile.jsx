import { View } from 'react-native';

import Icon from './Icon';
import styles from './IconTile.styles';

export default function IconTile({ icon, isDanger = false, isLarge = false }) {
  return (
    <View style={[styles.tile, isLarge && styles.large, isDanger && styles.danger]}>
      <Icon name={icon} size={isLarge ? 34 : 20} color={isDanger ? 'danger' : 'accent'} />
    </View>
  );
}
