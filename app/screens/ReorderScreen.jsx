export default function ReorderScreen() {
  return null;
}
