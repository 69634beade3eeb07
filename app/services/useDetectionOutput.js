import { useCallback, useEffect, useRef } from 'react';
import { CommonResolutions, useFrameOutput } from 'react-native-vision-camera';
import { createSynchronizable, scheduleOnRN } from 'react-native-worklets';

import { detectLabels } from '../../modules/label-detector';
import { getUprightGeometry } from '../utils/peek/frameGeometry';

// Detection is slower than the camera, so one frame is in flight at most and the rest are skipped.
const isDetecting = createSynchronizable(false);

/** Returns the VisionCamera output that reads labels and calls `onFrame` with each PeekFrame. */
export function useDetectionOutput({ onFrame, onError }) {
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
