export function createAssistant() {
  return {};
}
