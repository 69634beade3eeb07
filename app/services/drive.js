export function createNativeDriveStore() {
  return {};
}
