export default function ReadLabelScreen() {
  return null;
}
