import { useMemo } from 'react';
import { View } from 'react-native';

import styles from './DeletedSummary.styles';
import { useTranslation } from '../../context/TranslationContext';
import { usePhotoSize } from '../../hooks/usePhotoSize';
import AppText from '../AppText';

/** The space that DeletedEntries take. A photo inside two of them counts once. */
export default function DeletedSummary({ entries }) {
  const { t } = useTranslation();
  const fileRefs = useMemo(
    () => Array.from(new Set(entries.flatMap((entry) => entry.fileRefs))),
    [entries],
  );
  const size = usePhotoSize(fileRefs);

  return (
    <View style={styles.summary}>
      <AppText variant="headline">
        {size ? t('recentlyDeleted.size', { size }) : t('recentlyDeleted.noSize')}
      </AppText>
      <AppText variant="secondary" color="secondaryText">
        {t('recentlyDeleted.explanation')}
      </AppText>
    </View>
  );
}
