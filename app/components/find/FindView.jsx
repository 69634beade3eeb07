export default function FindView() {
  return null;
}
