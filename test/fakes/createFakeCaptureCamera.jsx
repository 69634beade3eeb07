export function createFakeCaptureCamera() {
  return { CaptureCamera: () => null };
}
