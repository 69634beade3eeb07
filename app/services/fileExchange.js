export function createFileExchange() {
  return {};
}
