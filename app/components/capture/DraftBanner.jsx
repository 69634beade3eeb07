export default function DraftBanner() {
  return null;
}
