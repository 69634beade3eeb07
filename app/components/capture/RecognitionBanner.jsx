import { useDraftStore } from '../../context/DraftContext';
import { useTranslation } from '../../context/TranslationContext';
import { isModelMissing } from '../../utils/capture/getRecognitionNotice';
import Banner from '../Banner';
import Button from '../Button';

/** Shows a `notice` from getRecognitionNotice, and lets the user retry the photos that failed. */
export default function RecognitionBanner({ binId, notice, photoCount }) {
  const draftStore = useDraftStore();
  const { t, language } = useTranslation();
  const { code, failedCount } = notice;
  const isPartial = failedCount > 0 && failedCount < photoCount && !isModelMissing(code);
  const canRetry = failedCount > 0 && code !== 'RECOGNITION_UNSUPPORTED';

  return (
    <Banner
      icon={isModelMissing(code) ? 'create-outline' : undefined}
      title={t(`recognition.${code}.title`)}
      message={
        isPartial
          ? t('recognition.partial', { count: failedCount, total: photoCount })
          : t(`recognition.${code}.message`)
      }
    >
      {canRetry && (
        <Button
          isCompact
          variant="outline"
          icon="refresh"
          label={t('common.tryAgain')}
          onPress={() => draftStore.retryFailedPhotos(binId, language)}
        />
      )}
    </Banner>
  );
}
