import { View } from 'react-native';

import { useTranslation } from '../../context/TranslationContext';
import AppText from '../AppText';
import Button from '../Button';
import styles from './EmptyBinCard.styles';

export default function EmptyBinCard({ onAddItems }) {
  const { t } = useTranslation();
  return (
    <View style={styles.card}>
      <AppText color="secondaryText" style={styles.message}>
        {t(onAddItems ? 'bin.emptyMessage' : 'bin.emptyReadOnly')}
      </AppText>
      {onAddItems && <Button icon="add" label={t('bin.addItems')} onPress={onAddItems} />}
    </View>
  );
}
