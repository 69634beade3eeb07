export default function ShelvesScreen() {
  return null;
}
