export default function PurchaseCard() {
  return null;
}
