import { useEffect, useEffectEvent, useImperativeHandle } from 'react';

import { createError } from '../../app/utils/errors/createError';

/** A test reads `captureState`, and sets its `isAvailable` or `isFailing` before it acts. */
export function createFakeCaptureCamera() {
  const captureState = {
    isAvailable: true,
    isFailing: false,
    isRunning: false,
    isTorchOn: false,
    startCount: 0,
    photoCount: 0,
  };
  const updateState = (changes) => void Object.assign(captureState, changes);

  async function takePhoto() {
    if (captureState.isFailing) throw createError('CAMERA_FAILED', 'isFailing is true');
    updateState({ photoCount: captureState.photoCount + 1 });
    return `file:///camera/${captureState.photoCount}.jpg`;
  }

  function CaptureCamera({ ref, isTorchOn, onReady, onUnavailable }) {
    const reportStart = useEffectEvent(() => {
      if (captureState.isAvailable) onReady();
      else onUnavailable(createError('CAMERA_FAILED', 'isAvailable is false'));
    });

    useImperativeHandle(ref, () => ({ takePhoto }));
    useEffect(() => updateState({ isTorchOn }), [isTorchOn]);
    useEffect(() => {
      updateState({ isRunning: true, startCount: captureState.startCount + 1 });
      reportStart();
      return () => updateState({ isRunning: false });
    }, []);
    return null;
  }

  return { CaptureCamera, captureState };
}
