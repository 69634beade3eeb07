import { View } from 'react-native';

import AppText from './AppText';
import styles from './Badge.styles';

export default function Badge({ label, isMuted = false }) {
  return (
    <View style={[styles.badge, isMuted && styles.muted]}>
      <AppText variant="caption" color={isMuted ? 'secondaryText' : 'accentText'} numberOfLines={1}>
        {label}
      </AppText>
    </View>
  );
}
