export function createFakeNfc() {
  return {};
}
