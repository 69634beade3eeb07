export default function BinScreen() {
  return null;
}
