import { View } from 'react-native';

import AppText from './AppText';
import styles from './Banner.styles';
import Icon from './Icon';

/** A notice inside a screen or sheet. `children` are its buttons. */
export default function Banner({
  icon = 'information-circle-outline',
  title,
  message,
  isError = false,
  style,
  children,
}) {
  return (
    <View aria-live="polite" style={[styles.banner, isError && styles.error, style]}>
      <Icon name={icon} size={20} color={isError ? 'danger' : 'accent'} />
      <View style={styles.body}>
        {Boolean(title) && <AppText variant="action">{title}</AppText>}
        {Boolean(message) && <AppText variant="secondary">{message}</AppText>}
        {children && <View style={styles.actions}>{children}</View>}
      </View>
    </View>
  );
}
