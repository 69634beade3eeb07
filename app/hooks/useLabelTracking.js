import { useCallback, useEffect, useRef, useState } from 'react';
import { useSharedValue } from 'react-native-reanimated';

import { areLabelsEqual, createPeekSession } from '../utils/peek/createPeekSession';
import { getPulseStrength } from '../utils/peek/pulses';

/** A call or another app can interrupt the camera, which then sends no frame to end the captions. */
const FRAME_TIMEOUT_MS = 1500;
const EMPTY_STATE = { labels: [], pulseStrength: null };

/**
 * Feeds camera frames to a Peek session. React renders only when `labels` or `pulseStrength`
 * change; positions reach the UI thread through the shared value `motions`.
 *
 * @param {import('../utils/peek/createPeekSession').PeekScene|null} scene
 */
export function useLabelTracking(scene, isActive) {
  const [state, setState] = useState(EMPTY_STATE);
  const motions = useSharedValue({});
  const tracking = useRef(null);

  const stopTracking = useCallback(() => {
    clearTimeout(tracking.current?.timer);
    tracking.current = null;
    setState(EMPTY_STATE);
  }, []);

  useEffect(() => (isActive ? stopTracking : undefined), [isActive, stopTracking]);

  function handleFrame(frame) {
    if (!scene || !isActive) return;
    const { session = createPeekSession(), timer, labels = [] } = tracking.current ?? {};
    const previousStrength = tracking.current?.pulseStrength ?? null;
    clearTimeout(timer);

    const result = session.processFrame(frame, scene, Date.now());
    const { pulseIntervalMs } = result;
    const pulseStrength = pulseIntervalMs && getPulseStrength(pulseIntervalMs);
    motions.set(result.motions);
    tracking.current = {
      session,
      labels: result.labels,
      pulseIntervalMs,
      pulseStrength,
      timer: setTimeout(stopTracking, FRAME_TIMEOUT_MS),
    };

    if (pulseStrength !== previousStrength || !areLabelsEqual(labels, result.labels)) {
      setState({ labels: result.labels, pulseStrength });
    }
  }

  const getPulseIntervalMs = useCallback(() => tracking.current?.pulseIntervalMs ?? null, []);
  return { ...state, motions, getPulseIntervalMs, handleFrame };
}
