import { useTranslation } from '../../context/TranslationContext';
import Button from '../Button';

/** The way on without a photo, beside the shutter of a `camera` from useStillCamera. */
export default function TypeButton({ camera, onPress }) {
  const { t } = useTranslation();
  return (
    <Button
      isCompact
      variant="secondary"
      label={t('capture.type')}
      isDisabled={camera.isBusy}
      onPress={onPress}
    />
  );
}
