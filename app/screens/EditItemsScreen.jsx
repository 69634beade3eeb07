export default function EditItemsScreen() {
  return null;
}
