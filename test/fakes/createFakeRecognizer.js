export function createFakeRecognizer() {
  return {};
}
