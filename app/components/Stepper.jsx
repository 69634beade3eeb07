import { View } from 'react-native';

import AppText from './AppText';
import IconButton from './IconButton';
import styles from './Stepper.styles';
import { useTranslation } from '../context/TranslationContext';

/** `label` names the quantity in the buttons' accessibility labels. */
export default function Stepper({ label, value, min, max, onChange }) {
  const { t, formatNumber } = useTranslation();
  return (
    <View style={styles.stepper}>
      <View style={styles.background} />
      <IconButton
        icon="remove"
        iconSize={17}
        variant="plain"
        label={t('common.decrease', { label })}
        isDisabled={value <= min}
        onPress={() => onChange(value - 1)}
      />
      <AppText variant="button" style={styles.value}>
        {formatNumber(value)}
      </AppText>
      <IconButton
        icon="add"
        iconSize={17}
        variant="plain"
        label={t('common.increase', { label })}
        isDisabled={value >= max}
        onPress={() => onChange(value + 1)}
      />
    </View>
  );
}
