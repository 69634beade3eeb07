import { ActivityIndicator, View } from 'react-native';

import { useTranslation } from '../context/TranslationContext';
import { colors } from '../theme';
import AppText from './AppText';
import styles from './LoadingState.styles';

export default function LoadingState({ message }) {
  const { t } = useTranslation();
  return (
    <View style={styles.container}>
      <ActivityIndicator aria-label={message ?? t('common.loading')} color={colors.accent} />
      {Boolean(message) && (
        <AppText color="secondaryText" style={styles.message}>
          {message}
        </AppText>
      )}
    </View>
  );
}
