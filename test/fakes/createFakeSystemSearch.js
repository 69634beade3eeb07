export function createFakeSystemSearch() {
  return {};
}
