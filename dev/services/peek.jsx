export const PEEK_OPTIONS = [];

export function createPreviewPeekCamera() {
  return () => null;
}
