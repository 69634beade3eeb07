import { createError } from '../../app/utils/errors/createError';
import { createEmitter } from '../../app/utils/events/createEmitter';

const CODE_BY_OUTCOME = {
  cancelled: 'PURCHASE_CANCELLED',
  failed: 'PURCHASE_FAILED',
  pending: 'PURCHASE_PENDING',
};

/**
 * A Billing that answers at once. A test may assign these properties at any time:
 *
 * - `source`: what this device owns, 'purchase', 'family' or null. Assigning null is a refund.
 * - `restorableSource`: what the store account owns and only `restore` finds.
 * - `outcome`: 'success', 'cancelled', 'failed' or 'pending' for `buy`, or 'unreachable' for
 *   every call.
 */
export function createFakeBilling({
  source = null,
  restorableSource = null,
  outcome = 'success',
  displayPrice = '$9.99',
} = {}) {
  const purchases = createEmitter();

  function requireReachableStore() {
    if (billing.outcome !== 'unreachable') return;
    throw createError('STORE_UNREACHABLE', 'The fake outcome is unreachable');
  }

  const billing = {
    source,
    restorableSource,
    outcome,
    onPurchase: purchases.subscribe,
    async getProduct() {
      requireReachableStore();
      return { displayPrice };
    },
    async getOwnership() {
      requireReachableStore();
      return { unlocked: billing.source !== null, source: billing.source };
    },
    async buy() {
      requireReachableStore();
      const code = CODE_BY_OUTCOME[billing.outcome];
      if (code) throw createError(code, `The fake outcome is ${billing.outcome}`);
      billing.completePurchase();
      return billing.getOwnership();
    },
    async restore() {
      requireReachableStore();
      billing.source ??= billing.restorableSource;
      return billing.getOwnership();
    },
    /** Also stands for the approval of a pending purchase. */
    completePurchase() {
      billing.source = 'purchase';
      purchases.emit({ unlocked: true, source: 'purchase' });
    },
  };
  return billing;
}
