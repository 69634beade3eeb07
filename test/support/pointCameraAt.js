import { act } from '@testing-library/react-native';

import { FRAME_INTERVAL_MS } from './simulateHandPan';

/** With Jest's fake timers, shows the camera the same `detections` for `durationMs`. */
export function pointCameraAt({ camera }, detections, durationMs = 400) {
  for (let elapsedMs = 0; elapsedMs < durationMs; elapsedMs += FRAME_INTERVAL_MS) {
    act(() => camera.emitPeekFrame(detections));
    act(() => jest.advanceTimersByTime(FRAME_INTERVAL_MS));
  }
}
