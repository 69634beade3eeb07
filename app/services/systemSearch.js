export function createSystemSearch() {
  return {};
}
