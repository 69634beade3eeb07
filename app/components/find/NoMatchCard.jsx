import { View } from 'react-native';

import styles from './NoMatchCard.styles';
import { useTranslation } from '../../context/TranslationContext';
import AppText from '../AppText';
import Button from '../Button';

/** The short form of NoMatchState, which leaves room for suggestions above the keyboard. */
export default function NoMatchCard({ query, onAdd }) {
  const { t } = useTranslation();
  return (
    <View style={styles.card}>
      <View style={styles.texts}>
        <AppText role="heading" variant="heading">
          {t('find.noMatch.title')}
        </AppText>
        <AppText variant="secondary" color="secondaryText" numberOfLines={2}>
          {t('find.noMatch.message', { query })}
        </AppText>
      </View>
      {onAdd && (
        <Button
          isCompact
          variant="secondary"
          icon="add"
          label={t('find.noMatch.add')}
          onPress={onAdd}
        />
      )}
    </View>
  );
}
