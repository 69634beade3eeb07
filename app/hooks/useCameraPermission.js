import { useCallback, useEffect, useState } from 'react';

import { useIsForeground } from './useAppState';
import { useServices } from '../context/ServicesContext';

/**
 * Returns `permission`: null while it is being read, then 'undetermined', 'granted' or 'denied'.
 * It is read again on foreground, because the user can change it in the system settings.
 */
export function useCameraPermission() {
  const { camera } = useServices();
  const isForeground = useIsForeground();
  const [permission, setPermission] = useState(null);

  useEffect(() => {
    if (!isForeground) return undefined;
    const readPermission = () => camera.getPermission().then(setPermission);
    readPermission();
    return camera.onPermissionChange(readPermission);
  }, [camera, isForeground]);

  const requestPermission = useCallback(() => camera.requestPermission(), [camera]);
  return { permission, requestPermission };
}
