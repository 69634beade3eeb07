import { useIsFocused } from '@react-navigation/native';
import { useCallback, useRef, useState } from 'react';

import { useIsForeground } from './useAppState';
import { useCameraPermission } from './useCameraPermission';
import { useHaptics } from './useHaptics';
import { useServices } from '../context/ServicesContext';
import { useToast } from '../context/ToastContext';

/**
 * The state of the camera on Capture and ReadLabel; CameraFrame renders it. `blockedReason` is a
 * reason of CameraAccessState, or null. `takePhoto` calls `onPhoto(temporaryUri)`, stays busy until
 * that settles, and shows the error of either step.
 */
export function useStillCamera(onPhoto) {
  const { logger } = useServices();
  const { showError } = useToast();
  const playHaptic = useHaptics();
  const { permission, requestPermission } = useCameraPermission();
  const isFocused = useIsFocused();
  const isForeground = useIsForeground();
  const cameraHandle = useRef(null);
  const [isReady, setIsReady] = useState(false);
  const [isUnavailable, setIsUnavailable] = useState(false);
  const [isBusy, setIsBusy] = useState(false);
  const [isTorchOn, setIsTorchOn] = useState(false);

  const isRunning = permission === 'granted' && isFocused && isForeground && !isUnavailable;
  const permissionReason = permission === 'granted' ? null : permission;

  const attachCamera = useCallback((handle) => {
    cameraHandle.current = handle;
  }, []);

  function handleUnavailable(error) {
    logger.warn('The camera did not start', error);
    setIsUnavailable(true);
  }

  async function takePhoto() {
    setIsBusy(true);
    playHaptic('medium');
    try {
      await onPhoto(await cameraHandle.current.takePhoto());
    } catch (error) {
      playHaptic('error');
      showError(error);
    } finally {
      setIsBusy(false);
    }
  }

  // A camera that starts again reports that it is ready again.
  if (isReady && !isRunning) setIsReady(false);

  return {
    blockedReason: permissionReason ?? (isUnavailable ? 'unavailable' : null),
    isRunning,
    isBusy,
    isTorchOn,
    canTakePhoto: isReady && !isBusy,
    viewProps: {
      ref: attachCamera,
      isTorchOn,
      onReady: () => setIsReady(true),
      onUnavailable: handleUnavailable,
    },
    requestPermission,
    restartCamera: () => setIsUnavailable(false),
    toggleTorch: () => setIsTorchOn(!isTorchOn),
    takePhoto,
  };
}
