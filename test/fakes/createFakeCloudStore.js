export function createFakeCloudStore() {
  return {};
}
