import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { Camera, VisionCamera } from 'react-native-vision-camera';

import { useDetectionOutput } from './useDetectionOutput';

/**
 * @typedef {object} PeekFrame
 * @property {number} timestamp `Date.now()` when the camera delivered the frame.
 * @property {{width: number, height: number}} frameSize Of the upright frame, in pixels.
 * @property {{type: 'text'|'qr', text: string, boundingBox: object}[]} detections In those pixels.
 *
 * @typedef {object} PeekCameraProps
 * @property {boolean} isActive
 * @property {boolean} isTorchOn
 * @property {(frame: PeekFrame) => void} onFrame Also called for a frame without detections.
 * @property {(capabilities: {hasTorch: boolean}) => void} onReady
 * @property {() => void} onUnavailable There is no back camera, or it cannot start.
 * @property {(error: Error) => void} onError For the log.
 * @property {Function} onLayout
 * @property {object} style
 */

/** Unlike `useCameraDevice`, this tells "still loading" from "there is none". */
function useBackCamera({ onReady, onUnavailable, onError }) {
  const [device, setDevice] = useState(null);

  const handleDevice = useEffectEvent((backCamera) => {
    setDevice(backCamera);
    if (backCamera) onReady({ hasTorch: backCamera.hasTorch });
    else onUnavailable();
  });
  const handleFailure = useEffectEvent((error) => {
    onError(error);
    onUnavailable();
  });

  useEffect(() => {
    VisionCamera.createDeviceFactory()
      .then((factory) => handleDevice(factory.getDefaultCamera('back')))
      .catch((error) => handleFailure(error));
  }, []);
  return device;
}

function CameraSession({ device, isActive, isTorchOn, onLayout, style, ...listeners }) {
  const detectionOutput = useDetectionOutput(listeners);
  const [isRunning, setIsRunning] = useState(false);
  // A fatal error follows its stop event before React has rendered that.
  const isRunningNow = useRef(false);

  function updateRunning(value) {
    isRunningNow.current = value;
    setIsRunning(value);
  }

  function handleError(error) {
    listeners.onError(error);
    if (isActive && !isRunningNow.current) listeners.onUnavailable();
  }

  // Setting the torch of a closed camera fails.
  const canSetTorch = device.hasTorch && isActive && isRunning;
  const torchMode = isTorchOn ? 'on' : 'off';
  return (
    <Camera
      allowHapticsAndSystemSoundsPlayback
      device={device}
      isActive={isActive}
      outputs={[detectionOutput]}
      orientationSource="interface"
      implementationMode="compatible"
      resizeMode="cover"
      torchMode={canSetTorch ? torchMode : undefined}
      onStarted={() => updateRunning(true)}
      onStopped={() => updateRunning(false)}
      onError={handleError}
      onLayout={onLayout}
      style={style}
    />
  );
}

/** Returns how many times `isActive` has become true. */
function useActivationCount(isActive) {
  const [state, setState] = useState({ isActive: false, count: 0 });
  if (state.isActive !== isActive) setState({ isActive, count: state.count + Number(isActive) });
  return state.count;
}

/**
 * The live view, cropped to fill `style`.
 *
 * On Android, VisionCamera and Capture's expo-camera share CameraX, and each unbinds the other when
 * it mounts or unmounts. So every activation gets a new session, and deactivation only stops it.
 *
 * @param {PeekCameraProps} props
 */
export default function PeekCamera(props) {
  const device = useBackCamera(props);
  const activationCount = useActivationCount(props.isActive);
  if (!device || activationCount === 0) return null;
  return <CameraSession key={activationCount} device={device} {...props} />;
}
