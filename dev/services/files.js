export const FILE_OPTIONS = [];

export function createPreviewFileExchange() {
  return {};
}
