import { useEffect } from 'react';
import { AccessibilityInfo, View } from 'react-native';

import AppText from './AppText';
import Icon from './Icon';
import styles from './StatusPill.styles';

const ANNOUNCEMENT_DELAY_MS = 800;

/** A short notice over a camera. A screen reader hears it once it has stopped changing. */
export default function StatusPill({ message, icon }) {
  useEffect(() => {
    const timer = setTimeout(
      () => AccessibilityInfo.announceForAccessibility(message),
      ANNOUNCEMENT_DELAY_MS,
    );
    return () => clearTimeout(timer);
  }, [message]);

  return (
    <View style={styles.pill}>
      {icon && <Icon name={icon} size={16} color="accentText" />}
      <AppText variant="action" color="accentText" numberOfLines={2} style={styles.message}>
        {message}
      </AppText>
    </View>
  );
}
