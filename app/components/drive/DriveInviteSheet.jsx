export default function DriveInviteSheet() {
  return null;
}
