export default function RecentlyDeletedScreen() {
  return null;
}
