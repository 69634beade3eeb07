export default function PurchaseSheet() {
  return null;
}
