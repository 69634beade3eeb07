export default function PeekView() {
  return null;
}
