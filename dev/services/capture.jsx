export const CAPTURE_OPTIONS = [];

export function createPreviewCaptureCamera() {
  return () => null;
}

export function createPreviewRecognizer() {
  return {};
}
