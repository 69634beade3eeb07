import { View } from 'react-native';

import styles from './CameraFrame.styles';
import { useServices } from '../../context/ServicesContext';
import { useTranslation } from '../../context/TranslationContext';
import Button from '../Button';
import CameraAccessState from '../camera/CameraAccessState';
import StatusPill from '../StatusPill';

/**
 * The rounded viewfinder of a `camera` from useStillCamera, with a `notice` and `children` over it.
 * Without a camera it explains why.
 */
export default function CameraFrame({ camera, notice, accessMessage, children }) {
  const { CaptureCamera } = useServices().camera;
  const { t } = useTranslation();
  const { blockedReason } = camera;

  if (blockedReason) {
    const isUnavailable = blockedReason === 'unavailable';
    return (
      <CameraAccessState
        reason={blockedReason}
        message={isUnavailable ? t('capture.cameraUnavailable') : accessMessage}
        onRequestPermission={camera.requestPermission}
      >
        {isUnavailable && <Button label={t('common.tryAgain')} onPress={camera.restartCamera} />}
      </CameraAccessState>
    );
  }

  return (
    <View style={styles.frame}>
      {camera.isRunning && <CaptureCamera {...camera.viewProps} />}
      {children}
      <View style={styles.notice}>
        <StatusPill message={notice} />
      </View>
    </View>
  );
}
