import {
  ErrorCode,
  fetchProducts,
  finishTransaction,
  getAvailablePurchases,
  initConnection,
  purchaseUpdatedListener,
  requestPurchase,
  restorePurchases,
} from 'expo-iap';

import { createError } from '../utils/errors/createError';

/**
 * The one-time unlock, sold by the App Store or Google Play. Calls reject with the code
 * STORE_UNREACHABLE, PURCHASE_CANCELLED, PURCHASE_PENDING or PURCHASE_FAILED.
 *
 * @typedef {object} Billing
 * @property {() => Promise<{displayPrice: string}>} getProduct
 * @property {() => Promise<Ownership>} getOwnership Never prompts the user.
 * @property {() => Promise<Ownership>} buy Resolves only when the result is unlocked.
 * @property {() => Promise<Ownership>} restore May ask for the store account's password.
 * @property {(listener: (ownership: Ownership) => void) => () => void} onPurchase Reports each
 *   completed purchase, including one that was approved later. Refunds send no event.
 *
 * @typedef {{unlocked: boolean, source: 'purchase'|'family'|null}} Ownership
 */

export const UNLOCK_PRODUCT_ID = 'app.lidless.unlock';

const CODE_BY_STORE_CODE = {
  [ErrorCode.UserCancelled]: 'PURCHASE_CANCELLED',
  [ErrorCode.DeferredPayment]: 'PURCHASE_PENDING',
  [ErrorCode.Pending]: 'PURCHASE_PENDING',
  [ErrorCode.InitConnection]: 'STORE_UNREACHABLE',
  [ErrorCode.NetworkError]: 'STORE_UNREACHABLE',
  [ErrorCode.ServiceDisconnected]: 'STORE_UNREACHABLE',
  [ErrorCode.ServiceTimeout]: 'STORE_UNREACHABLE',
};

const isUnlockPurchase = ({ productId, purchaseState }) =>
  productId === UNLOCK_PRODUCT_ID && purchaseState === 'purchased';

function toOwnership(purchases) {
  if (purchases.length === 0) return { unlocked: false, source: null };
  const isFamilyShared = purchases.every((entry) => entry.ownershipTypeIOS === 'family_shared');
  return { unlocked: true, source: isFamilyShared ? 'family' : 'purchase' };
}

/** Connects first, which does nothing on an open connection and reopens one that Play dropped. */
async function callStore(request, fallbackCode) {
  try {
    await initConnection();
    return await request();
  } catch (cause) {
    const code = CODE_BY_STORE_CODE[cause.code] ?? fallbackCode;
    throw createError(code, `The store failed with ${cause.code}: ${cause.message}`, { cause });
  }
}

/** @returns {Billing} */
export function createBilling({ logger }) {
  /** Play refunds a purchase that stays unacknowledged for 3 days, so every query retries this. */
  function acknowledgePurchase(purchase) {
    if (purchase.isAcknowledgedAndroid) return;
    finishTransaction({ purchase, isConsumable: false }).catch((error) =>
      logger.warn(`Acknowledging purchase ${purchase.id} failed`, error),
    );
  }

  function acceptPurchases(purchases) {
    const unlockPurchases = purchases.filter(isUnlockPurchase);
    unlockPurchases.forEach(acknowledgePurchase);
    return toOwnership(unlockPurchases);
  }

  async function getProduct() {
    const request = { skus: [UNLOCK_PRODUCT_ID], type: 'in-app' };
    const [product] = await callStore(() => fetchProducts(request), 'STORE_UNREACHABLE');
    if (!product) throw createError('STORE_UNREACHABLE', `No product has id ${UNLOCK_PRODUCT_ID}`);
    return { displayPrice: product.displayPrice };
  }

  async function getOwnership() {
    return acceptPurchases(await callStore(() => getAvailablePurchases(), 'STORE_UNREACHABLE'));
  }

  /** iOS resolves to one purchase or null, and Android to a list. */
  async function requestUnlock() {
    const request = { apple: { sku: UNLOCK_PRODUCT_ID }, google: { skus: [UNLOCK_PRODUCT_ID] } };
    try {
      return [(await requestPurchase({ request, type: 'in-app' })) ?? []].flat();
    } catch (error) {
      if (error.code !== ErrorCode.AlreadyOwned) throw error;
      return getAvailablePurchases();
    }
  }

  async function buy() {
    const purchases = await callStore(requestUnlock, 'PURCHASE_FAILED');
    const ownership = acceptPurchases(purchases);
    if (ownership.unlocked) return ownership;
    const isPending = purchases.some(({ purchaseState }) => purchaseState === 'pending');
    throw createError(
      isPending ? 'PURCHASE_PENDING' : 'PURCHASE_FAILED',
      `requestPurchase returned no completed purchase of ${UNLOCK_PRODUCT_ID}`,
    );
  }

  async function restore() {
    await callStore(() => restorePurchases(), 'STORE_UNREACHABLE');
    return getOwnership();
  }

  function onPurchase(listener) {
    const subscription = purchaseUpdatedListener((purchase) => {
      const ownership = acceptPurchases([purchase]);
      if (ownership.unlocked) listener(ownership);
    });
    return () => subscription.remove();
  }

  return { getProduct, getOwnership, buy, restore, onPurchase };
}
