export function createPosture() {
  return {};
}
