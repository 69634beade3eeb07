import { useEffect } from 'react';

/** Frames have the size of the view, so a detection's pixels are points. */
const PEEK_VIEW_SIZE = { width: 390, height: 760 };

export function createFakePeekCamera({ isAvailable = true, hasTorch = true } = {}) {
  let props = null;

  function PeekCamera(nextProps) {
    useEffect(() => {
      props = nextProps;
      return () => {
        props = null;
      };
    });

    useEffect(() => {
      props.onLayout({ nativeEvent: { layout: PEEK_VIEW_SIZE } });
      if (isAvailable) props.onReady({ hasTorch });
      else props.onUnavailable();
    }, []);
    return null;
  }

  return {
    PeekCamera,
    isPeekActive: () => Boolean(props?.isActive),
    isPeekTorchOn: () => Boolean(props?.isTorchOn),
    /** Emits one frame, if the camera is running. test/support/buildDetections.js builds detections. */
    emitPeekFrame(detections) {
      if (!props?.isActive) return;
      props.onFrame({ timestamp: Date.now(), frameSize: PEEK_VIEW_SIZE, detections });
    },
  };
}
