export function createFakeFileExchange() {
  return {};
}
