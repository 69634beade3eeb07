import { View } from 'react-native';

import styles from './Footnote.styles';
import AppText from '../AppText';
import Icon from '../Icon';

export default function Footnote({ icon, text }) {
  return (
    <View style={styles.footnote}>
      <Icon name={icon} size={16} color="secondaryText" />
      <AppText variant="secondary" color="secondaryText" style={styles.text}>
        {text}
      </AppText>
    </View>
  );
}
