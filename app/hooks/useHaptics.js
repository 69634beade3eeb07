import { useCallback } from 'react';

import { usePreferences } from '../context/PreferencesContext';
import { useServices } from '../context/ServicesContext';

/** Returns `playHaptic(kind)`, which does nothing while haptics are off in Settings. */
export function useHaptics() {
  const { haptics, logger } = useServices();
  const { isHapticsEnabled } = usePreferences().preferences;

  return useCallback(
    (kind) => {
      if (!isHapticsEnabled) return;
      haptics.play(kind).catch((error) => logger.warn(`Haptic ${kind} failed`, error));
    },
    [haptics, isHapticsEnabled, logger],
  );
}
