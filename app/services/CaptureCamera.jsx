export default function CaptureCamera() {
  return null;
}
