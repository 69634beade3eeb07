import { View } from 'react-native';

import styles from './RecognitionProgress.styles';
import { useTranslation } from '../../context/TranslationContext';
import AppText from '../AppText';
import ProgressBar from '../ProgressBar';

/** Renders nothing once every photo has its result. */
export default function RecognitionProgress({ photos }) {
  const { t } = useTranslation();
  const finishedCount = photos.filter((photo) => photo.status !== 'pending').length;
  if (finishedCount === photos.length) return null;

  const label = t('review.progress', { position: finishedCount + 1, total: photos.length });
  return (
    <View style={styles.progress}>
      <AppText aria-live="polite" variant="action" color="accentText">
        {label}
      </AppText>
      {/* The photo in progress counts as half, so the bar is never empty. */}
      <ProgressBar label={label} ratio={(finishedCount + 0.5) / photos.length} />
    </View>
  );
}
