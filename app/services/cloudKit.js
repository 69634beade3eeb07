export function createNativeCloudKitStore() {
  return {};
}
