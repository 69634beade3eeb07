export default function NfcScanButton() {
  return null;
}
