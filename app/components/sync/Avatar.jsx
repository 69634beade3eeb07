import { View } from 'react-native';

import styles from './Avatar.styles';
import AppText from '../AppText';
import Icon from '../Icon';

/** The first letter of `name`, or a figure without one. `isPending` marks an open invitation. */
export default function Avatar({ name, isPending = false }) {
  const initial = name?.match(/\p{L}/u)?.[0].toUpperCase();
  const color = isPending ? 'secondaryText' : 'accent';
  return (
    <View aria-hidden style={[styles.avatar, isPending && styles.pending]}>
      {initial ? (
        <AppText variant="button" color={color} allowFontScaling={false}>
          {initial}
        </AppText>
      ) : (
        <Icon name="person-outline" size={18} color={color} />
      )}
    </View>
  );
}
