export default function SyncSummary() {
  return null;
}
