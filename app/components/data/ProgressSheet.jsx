import { ActivityIndicator, View } from 'react-native';

import styles from './ProgressSheet.styles';
import { useProgressTask } from './useProgressTask';
import { useTranslation } from '../../context/TranslationContext';
import { colors } from '../../theme';
import AppText from '../AppText';
import Button from '../Button';
import ProgressBar from '../ProgressBar';
import Sheet from '../sheets/Sheet';

/** Runs `runTask(reportProgress)` while it is open, and resolves to `{ result }` or `{ error }`. */
export default function ProgressSheet({ title, runTask, onClose }) {
  const { t } = useTranslation();
  const { ratio, cancelTask } = useProgressTask(runTask, onClose);

  return (
    <Sheet
      title={title}
      subtitle={t('progressSheet.keepOpen')}
      onDismiss={cancelTask}
      footer={<Button variant="secondary" label={t('common.cancel')} onPress={cancelTask} />}
    >
      <View style={styles.row}>
        <View style={styles.bar}>
          <ProgressBar label={title} ratio={ratio ?? 0} />
        </View>
        <View style={styles.status}>
          {ratio === null ? (
            <ActivityIndicator aria-label={t('common.loading')} color={colors.accent} />
          ) : (
            <AppText variant="action" color="accentText">
              {t('progressSheet.percentage', { percentage: Math.round(ratio * 100) })}
            </AppText>
          )}
        </View>
      </View>
    </Sheet>
  );
}
