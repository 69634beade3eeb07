export const LABEL_OPTIONS = [];

export function createPreviewNfc() {
  return {};
}

export function createPreviewPrinter() {
  return {};
}
