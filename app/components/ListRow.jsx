import { View } from 'react-native';

import AppText from './AppText';
import Icon from './Icon';
import IconTile from './IconTile';
import styles from './ListRow.styles';
import Touchable from './Touchable';

/** A row of a Card. `leading` replaces the icon tile; `trailing` comes before the chevron. */
export default function ListRow({
  title,
  subtitle,
  value,
  icon,
  leading,
  trailing,
  hasChevron = false,
  isDanger = false,
  onPress,
  ...props
}) {
  const content = (
    <>
      {icon ? <IconTile icon={icon} isDanger={isDanger} /> : leading}
      <View style={styles.body}>
        <View style={styles.texts}>
          <AppText variant="row" color={isDanger ? 'danger' : 'text'}>
            {title}
          </AppText>
          {Boolean(subtitle) && (
            <AppText variant="secondary" color="secondaryText">
              {subtitle}
            </AppText>
          )}
        </View>
        {Boolean(value) && (
          <AppText variant="secondary" color="secondaryText">
            {value}
          </AppText>
        )}
      </View>
      {trailing}
      {hasChevron && <Icon name="chevron-forward" size={18} color="secondaryText" />}
    </>
  );

  if (!onPress) return <View style={styles.row}>{content}</View>;
  return (
    <Touchable onPress={onPress} style={styles.row} pressedStyle={styles.pressed} {...props}>
      {content}
    </Touchable>
  );
}
