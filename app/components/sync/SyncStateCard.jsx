import { View } from 'react-native';

import styles from './SyncStateCard.styles';
import { useSyncStatus } from '../../context/SyncContext';
import { useTranslation } from '../../context/TranslationContext';
import { useSyncDescription } from '../../hooks/useSyncDescription';
import AppText from '../AppText';
import IconTile from '../IconTile';
import ProgressBar from '../ProgressBar';

const ERROR_STATES = ['storageFull', 'failed'];

/** The number of rows to download is unknown until the last page, so only an upload has a bar. */
function TransferProgress({ direction, count, totalCount }) {
  const { t, formatNumber } = useTranslation();
  const text = t(`sync.progress.${direction}`, { count, total: formatNumber(totalCount) });
  return (
    <View style={styles.progress}>
      {totalCount !== null && <ProgressBar label={text} ratio={count / totalCount} />}
      <AppText variant="action" color="accentText" style={styles.centered}>
        {text}
      </AppText>
    </View>
  );
}

export default function SyncStateCard() {
  const { state, progress } = useSyncStatus();
  const { icon, title, message } = useSyncDescription();

  return (
    <View style={styles.card}>
      <IconTile isLarge icon={icon} isDanger={ERROR_STATES.includes(state)} />
      <AppText role="heading" aria-live="polite" variant="headline" style={styles.title}>
        {title}
      </AppText>
      <AppText color="secondaryText" style={styles.centered}>
        {message}
      </AppText>
      {state === 'syncing' && progress && <TransferProgress {...progress} />}
    </View>
  );
}
