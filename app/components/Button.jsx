import { ActivityIndicator } from 'react-native';

import { colors } from '../theme';
import AppText from './AppText';
import styles from './Button.styles';
import Icon from './Icon';
import Touchable from './Touchable';

const LABEL_COLOR_BY_VARIANT = {
  primary: 'onAccent',
  secondary: 'text',
  outline: 'accentText',
  plain: 'accent',
  danger: 'danger',
};

/** A screen has at most one button of variant 'primary'. */
export default function Button({
  label,
  icon,
  variant = 'primary',
  isCompact = false,
  isLoading = false,
  isDisabled = false,
  style,
  ...props
}) {
  const color = LABEL_COLOR_BY_VARIANT[variant];
  return (
    <Touchable
      aria-label={label}
      aria-busy={isLoading}
      isDisabled={isDisabled || isLoading}
      style={[styles.button, isCompact && styles.compact, styles[variant], style]}
      {...props}
    >
      {isLoading && <ActivityIndicator color={colors[color]} />}
      {icon && !isLoading && <Icon name={icon} size={isCompact ? 16 : 20} color={color} />}
      <AppText variant={isCompact ? 'action' : 'button'} color={color} style={styles.label}>
        {label}
      </AppText>
    </Touchable>
  );
}
