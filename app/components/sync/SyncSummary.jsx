import { useNavigation } from '@react-navigation/native';

import styles from './SyncSummary.styles';
import { useTranslation } from '../../context/TranslationContext';
import { useSyncDescription } from '../../hooks/useSyncDescription';
import AppText from '../AppText';
import Icon from '../Icon';
import Touchable from '../Touchable';

/** The sync state in a line of secondary text. It opens the Sync screen. */
export default function SyncSummary() {
  const navigation = useNavigation();
  const { t } = useTranslation();
  const { icon, label, needsAttention } = useSyncDescription();
  const color = needsAttention ? 'accentText' : 'secondaryText';

  return (
    <Touchable
      aria-label={t('sync.summaryLabel', { label })}
      onPress={() => navigation.navigate('Sync')}
      style={styles.summary}
    >
      <Icon name={icon} size={15} color={color} />
      <AppText variant="secondary" color={color} style={styles.label}>
        {label}
      </AppText>
    </Touchable>
  );
}
