import { Camera } from 'expo-camera';

import { createEmitter } from '../utils/events/createEmitter';

/**
 * Android reports 'denied' while it would still prompt, as after an expired "Only this time"
 * grant. Only a permission that cannot be requested needs the system settings.
 */
async function getPermission() {
  const { granted, canAskAgain } = await Camera.getCameraPermissionsAsync();
  if (granted) return 'granted';
  return canAskAgain ? 'undetermined' : 'denied';
}

/** `getPermission` resolves to 'undetermined', 'granted' or 'denied'. */
export function createCameraPermission() {
  const changes = createEmitter();
  return {
    getPermission,
    async requestPermission() {
      await Camera.requestCameraPermissionsAsync();
      changes.emit();
    },
    onPermissionChange: changes.subscribe,
  };
}
