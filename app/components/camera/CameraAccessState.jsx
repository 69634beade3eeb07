import { useServices } from '../../context/ServicesContext';
import { useTranslation } from '../../context/TranslationContext';
import Button from '../Button';
import ToteDrawing from '../drawings/ToteDrawing';
import EmptyState from '../EmptyState';

/**
 * Shown in place of a camera that cannot run. `reason` is 'undetermined' or 'denied' (the
 * permission), or 'unavailable'. `children` are the screen's ways on without a camera.
 */
export default function CameraAccessState({ reason, message, onRequestPermission, children }) {
  const { t } = useTranslation();
  const { linking } = useServices();

  return (
    <EmptyState
      drawing={<ToteDrawing hasViewfinder isAbsent={reason === 'unavailable'} />}
      title={t(`cameraAccess.${reason}`)}
      message={message}
    >
      {reason === 'undetermined' && (
        <Button label={t('common.continue')} onPress={onRequestPermission} />
      )}
      {reason === 'denied' && (
        <Button label={t('common.openSettings')} onPress={linking.openSettings} />
      )}
      {children}
    </EmptyState>
  );
}
