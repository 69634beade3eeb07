export default function BinPhotoPager() {
  return null;
}
