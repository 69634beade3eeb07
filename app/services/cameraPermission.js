import { Camera } from 'expo-camera';

import { createEmitter } from '../utils/events/createEmitter';

/** `getPermission` resolves to 'undetermined', 'granted' or 'denied'. */
export function createCameraPermission() {
  const changes = createEmitter();
  return {
    getPermission: async () => (await Camera.getCameraPermissionsAsync()).status,
    async requestPermission() {
      await Camera.requestCameraPermissionsAsync();
      changes.emit();
    },
    onPermissionChange: changes.subscribe,
  };
}
