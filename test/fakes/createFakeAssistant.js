export function createFakeAssistant() {
  return {};
}
