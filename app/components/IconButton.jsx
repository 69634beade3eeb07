import Icon from './Icon';
import styles from './IconButton.styles';
import Touchable from './Touchable';

const ICON_COLOR_BY_VARIANT = {
  card: 'text',
  overlay: 'text',
  primary: 'onAccent',
  tinted: 'accent',
  plain: 'secondaryText',
};

/** `label` is what a screen reader says. Variant 'overlay' sits on a camera or a photo. */
export default function IconButton({
  icon,
  label,
  variant = 'card',
  iconSize = 21,
  style,
  ...props
}) {
  return (
    <Touchable aria-label={label} style={[styles.button, styles[variant], style]} {...props}>
      <Icon name={icon} size={iconSize} color={ICON_COLOR_BY_VARIANT[variant]} />
    </Touchable>
  );
}
