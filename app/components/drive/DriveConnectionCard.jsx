export default function DriveConnectionCard() {
  return null;
}
