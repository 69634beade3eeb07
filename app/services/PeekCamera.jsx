import { useCallback, useEffect, useEffectEvent, useRef, useState } from 'react';
import {
  Camera,
  CommonResolutions,
  useFrameOutput,
  VisionCamera,
} from 'react-native-vision-camera';
import { createSynchronizable, scheduleOnRN } from 'react-native-worklets';

import { detectLabels } from '../../modules/label-detector';
import { getUprightGeometry } from '../utils/peek/frameGeometry';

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

// Detection is slower than the camera, so one frame is in flight at most and the rest are skipped.
const isDetecting = createSynchronizable(false);

function useDetectionOutput({ onFrame, onError }) {
  // The worklet captures `detectFrame`, which must stay the same function across renders.
  const listeners = useRef(null);
  useEffect(() => {
    listeners.current = { onFrame, onError };
  });

  const detectFrame = useCallback(async (buffer, { timestamp, ...geometry }) => {
    try {
      const { rotationDegrees, frameSize } = getUprightGeometry(geometry);
      const luma = new Uint8Array(buffer);
      const detections = await detectLabels(luma, { ...geometry, rotationDegrees });
      listeners.current.onFrame({ timestamp, frameSize, detections });
    } catch (error) {
      listeners.current.onError(error);
    } finally {
      isDetecting.setBlocking(false);
    }
  }, []);

  const handleFrame = useCallback(
    (frame) => {
      'worklet';
      try {
        if (isDetecting.getBlocking()) return;
        const [lumaPlane] = frame.getPlanes();
        const { width, height, orientation } = frame;
        const { bytesPerRow } = lumaPlane;
        const buffer = lumaPlane.getPixelBuffer();
        isDetecting.setBlocking(true);
        // `frame.timestamp` has a different clock and unit on each platform. The buffer is camera
        // memory, which scheduleOnRN copies before it returns.
        const timestamp = Date.now();
        scheduleOnRN(detectFrame, buffer, { timestamp, width, height, orientation, bytesPerRow });
      } finally {
        frame.dispose();
      }
    },
    [detectFrame],
  );

  return useFrameOutput({
    // Android's preview is 4:3, and boxes line up only when the frame has the same field of view.
    targetResolution: CommonResolutions.FHD_4_3,
    pixelFormat: 'yuv',
    onFrame: handleFrame,
    // Without a listener, VisionCamera warns about every late frame.
    onFrameDropped: () => {},
  });
}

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

/** The live view, cropped to fill `style`. @param {PeekCameraProps} props */
export default function PeekCamera({ isActive, isTorchOn, onLayout, style, ...listeners }) {
  const device = useBackCamera(listeners);
  const detectionOutput = useDetectionOutput(listeners);
  const [isRunning, setIsRunning] = useState(false);
  if (!device) return null;

  function handleError(error) {
    listeners.onError(error);
    if (isActive && !isRunning) listeners.onUnavailable();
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
      onStarted={() => setIsRunning(true)}
      onStopped={() => setIsRunning(false)}
      onError={handleError}
      onLayout={onLayout}
      style={style}
    />
  );
}
