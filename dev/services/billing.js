import { createFakeBilling } from '../../test/fakes/createFakeBilling';

const PURCHASED_KEY = 'previewPurchased';
const UNLOCKED_SCENARIOS = ['sample', 'longest', 'large'];
const STORE_DELAY_MS = 400;
const SLOW_STORE_DELAY_MS = 15000;

export const BILLING_OPTIONS = [
  {
    name: 'entitlement',
    label: 'Entitlement',
    values: ['scenario', 'locked', 'purchase', 'family', 'restorable'],
  },
  {
    name: 'purchase',
    label: 'Purchase outcome',
    values: ['success', 'cancelled', 'failed', 'pending', 'unreachable', 'slow'],
  },
  { name: 'approvePurchase', label: 'Approve the pending purchase' },
];

function getInitialSource(settings) {
  if (localStorage.getItem(PURCHASED_KEY)) return 'purchase';
  const entitlement = settings.get('entitlement');
  if (['purchase', 'family'].includes(entitlement)) return entitlement;
  const isUnlocked =
    entitlement === 'scenario' &&
    (settings.get('role') ?? 'owner') === 'owner' &&
    UNLOCKED_SCENARIOS.includes(settings.get('scenario'));
  return isUnlocked ? 'purchase' : null;
}

/** A purchase lasts until the scenario or the Entitlement option changes. */
export function createPreviewBilling({ settings, network }) {
  const billing = createFakeBilling({
    source: getInitialSource(settings),
    restorableSource: settings.get('entitlement') === 'restorable' ? 'purchase' : null,
    displayPrice: settings.get('locale') === 'es-ES' ? '9,99 €' : '$9.99',
  });

  billing.onPurchase(() => localStorage.setItem(PURCHASED_KEY, 'true'));
  settings.onChange('approvePurchase', billing.completePurchase);
  settings.onChange('entitlement', () => {
    localStorage.removeItem(PURCHASED_KEY);
    window.location.reload();
  });

  const withStoreConditions = (request) => async () => {
    const outcome = settings.get('purchase');
    const delayMs = outcome === 'slow' ? SLOW_STORE_DELAY_MS : STORE_DELAY_MS;
    await new Promise((resolve) => setTimeout(resolve, delayMs));
    billing.outcome = network.isOnline() ? outcome : 'unreachable';
    return request();
  };

  return {
    getProduct: withStoreConditions(billing.getProduct),
    buy: withStoreConditions(billing.buy),
    restore: withStoreConditions(billing.restore),
    // Both stores answer this from a cache on the device.
    getOwnership: async () => ({ unlocked: billing.source !== null, source: billing.source }),
    onPurchase: billing.onPurchase,
  };
}
