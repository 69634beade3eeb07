import { buildPeekScene } from './buildPeekScene';
import { DETECTION_DELAY_MS, FRAME_INTERVAL_MS } from './simulateHandPan';
import { createPeekSession } from '../../app/utils/peek/createPeekSession';

const VIEW_SIZE = { width: 390, height: 760 };

/** Drives a Peek session at the pace of a phone. `showFrames` returns the last frame's result. */
export function openPeekSession({ frameIntervalMs = FRAME_INTERVAL_MS, ...inventory }) {
  const session = createPeekSession();
  let scene = null;
  let timestamp = 0;

  function setInventory({ bins, guidedBins }) {
    scene = buildPeekScene({ bins, guidedBins, viewSize: VIEW_SIZE });
  }

  function showFrames(detections, frameCount = 1) {
    let result;
    for (let index = 0; index < frameCount; index += 1) {
      timestamp += frameIntervalMs;
      const frame = { timestamp, frameSize: VIEW_SIZE, detections };
      result = session.processFrame(frame, scene, timestamp + DETECTION_DELAY_MS);
    }
    return result;
  }

  setInventory(inventory);
  return { showFrames, setInventory };
}
