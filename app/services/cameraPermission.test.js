import { Camera } from 'expo-camera';

import { createCameraPermission } from './cameraPermission';

jest.mock('expo-camera', () => ({ Camera: { getCameraPermissionsAsync: jest.fn() } }));

test.each([
  ['granted', { status: 'granted', granted: true, canAskAgain: true }],
  ['undetermined', { status: 'undetermined', granted: false, canAskAgain: true }],
  ['undetermined', { status: 'denied', granted: false, canAskAgain: true }],
  ['denied', { status: 'denied', granted: false, canAskAgain: false }],
])('reports %s for the response %j', async (expectedPermission, response) => {
  Camera.getCameraPermissionsAsync.mockResolvedValue(response);
  expect(await createCameraPermission().getPermission()).toBe(expectedPermission);
});
