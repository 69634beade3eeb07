export default function PeekCamera() {
  return null;
}
