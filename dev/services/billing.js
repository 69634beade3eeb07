export const BILLING_OPTIONS = [];

export function createPreviewBilling() {
  return {};
}
