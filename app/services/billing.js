export function createBilling() {
  return {};
}
