import { useEffect } from 'react';

import { useHaptics } from './useHaptics';
import { getPulseStrength } from '../utils/peek/pulses';

/** A match can leave and return between two renders, without `isEnabled` changing. */
const RETRY_DELAY_MS = 150;

/** Pulses while `isEnabled`, reading the current interval before each pulse. */
export function useGuidePulses(isEnabled, getPulseIntervalMs) {
  const playHaptic = useHaptics();

  useEffect(() => {
    if (!isEnabled) return undefined;
    let timer;
    function playPulse() {
      const intervalMs = getPulseIntervalMs();
      if (intervalMs !== null) playHaptic(getPulseStrength(intervalMs));
      timer = setTimeout(playPulse, intervalMs ?? RETRY_DELAY_MS);
    }
    playPulse();
    return () => clearTimeout(timer);
  }, [isEnabled, getPulseIntervalMs, playHaptic]);
}
