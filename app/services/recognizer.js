export function createRecognizer() {
  return {};
}
