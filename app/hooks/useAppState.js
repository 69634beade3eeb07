import { useEffect, useEffectEvent, useSyncExternalStore } from 'react';

import { useServices } from '../context/ServicesContext';

export function useIsForeground() {
  const { appState } = useServices();
  return useSyncExternalStore(appState.onChange, appState.isForeground);
}

/** Calls `onForeground` each time the app returns to the foreground, and not on mount. */
export function useForegroundEffect(onForeground) {
  const { appState } = useServices();
  const handleChange = useEffectEvent(() => {
    if (appState.isForeground()) onForeground();
  });
  useEffect(() => appState.onChange(() => handleChange()), [appState]);
}
