import * as iap from 'expo-iap';

import { createBilling, UNLOCK_PRODUCT_ID } from './billing';
import { createFakeLogger } from '../../test/fakes/basicFakes';

jest.mock('expo-iap', () => ({
  ErrorCode: jest.requireActual('expo-iap').ErrorCode,
  fetchProducts: jest.fn(),
  finishTransaction: jest.fn(),
  getAvailablePurchases: jest.fn(),
  initConnection: jest.fn(),
  purchaseUpdatedListener: jest.fn(),
  requestPurchase: jest.fn(),
  restorePurchases: jest.fn(),
}));

const PURCHASE = { id: '1', productId: UNLOCK_PRODUCT_ID, purchaseState: 'purchased' };
const PENDING_PURCHASE = { ...PURCHASE, purchaseState: 'pending' };
const FAMILY_PURCHASE = { ...PURCHASE, ownershipTypeIOS: 'family_shared' };
const UNLOCKED = { unlocked: true, source: 'purchase' };
const LOCKED = { unlocked: false, source: null };

const billing = createBilling({ logger: createFakeLogger() });

beforeEach(() => {
  jest.resetAllMocks();
  iap.finishTransaction.mockResolvedValue();
});

test('returns the price as the store formats it', async () => {
  iap.fetchProducts.mockResolvedValue([{ id: UNLOCK_PRODUCT_ID, displayPrice: '9,99 €' }]);
  expect(await billing.getProduct()).toEqual({ displayPrice: '9,99 €' });
});

test('reports STORE_UNREACHABLE when the store returns no product', async () => {
  iap.fetchProducts.mockResolvedValue([]);
  await expect(billing.getProduct()).rejects.toMatchObject({ code: 'STORE_UNREACHABLE' });
});

test.each([
  ['no purchase', [], LOCKED],
  ['a pending purchase', [PENDING_PURCHASE], LOCKED],
  ['another product', [{ ...PURCHASE, productId: 'other' }], LOCKED],
  ['a purchase', [PURCHASE], UNLOCKED],
  ['a family purchase', [FAMILY_PURCHASE], { unlocked: true, source: 'family' }],
  ['a family purchase and an own one', [FAMILY_PURCHASE, PURCHASE], UNLOCKED],
])('derives the ownership from %s', async (_title, purchases, expected) => {
  iap.getAvailablePurchases.mockResolvedValue(purchases);
  expect(await billing.getOwnership()).toEqual(expected);
});

test('rejects rather than locks when the query fails', async () => {
  iap.getAvailablePurchases.mockRejectedValue({ code: 'service-error' });
  await expect(billing.getOwnership()).rejects.toMatchObject({ code: 'STORE_UNREACHABLE' });
});

test.each([
  ['iOS', PURCHASE],
  ['Android', [PURCHASE]],
])('unlocks with the purchase result of %s', async (_platform, result) => {
  iap.requestPurchase.mockResolvedValue(result);
  expect(await billing.buy()).toEqual(UNLOCKED);
});

test('acknowledges a purchase without consuming it', async () => {
  iap.requestPurchase.mockResolvedValue([PURCHASE]);
  await billing.buy();
  expect(iap.finishTransaction).toHaveBeenCalledWith({ purchase: PURCHASE, isConsumable: false });
});

test('acknowledges only the unacknowledged purchases that a query finds', async () => {
  const acknowledged = { ...PURCHASE, id: '2', isAcknowledgedAndroid: true };
  iap.getAvailablePurchases.mockResolvedValue([PURCHASE, acknowledged, PENDING_PURCHASE]);
  await billing.getOwnership();
  expect(iap.finishTransaction.mock.calls).toEqual([[{ purchase: PURCHASE, isConsumable: false }]]);
});

test('unlocks although the acknowledgement fails', async () => {
  iap.requestPurchase.mockResolvedValue([PURCHASE]);
  iap.finishTransaction.mockRejectedValue({ code: 'service-error' });
  expect(await billing.buy()).toEqual(UNLOCKED);
});

test.each([
  ['user-cancelled', 'PURCHASE_CANCELLED'],
  ['deferred-payment', 'PURCHASE_PENDING'],
  ['network-error', 'STORE_UNREACHABLE'],
  ['purchase-error', 'PURCHASE_FAILED'],
])('maps the purchase error %s to %s', async (storeCode, code) => {
  iap.requestPurchase.mockRejectedValue({ code: storeCode });
  await expect(billing.buy()).rejects.toMatchObject({ code });
});

test('reports PURCHASE_PENDING for a pending Play purchase', async () => {
  iap.requestPurchase.mockResolvedValue([PENDING_PURCHASE]);
  await expect(billing.buy()).rejects.toMatchObject({ code: 'PURCHASE_PENDING' });
});

test('unlocks when the store account already owns the product', async () => {
  iap.requestPurchase.mockRejectedValue({ code: 'already-owned' });
  iap.getAvailablePurchases.mockResolvedValue([PURCHASE]);
  expect(await billing.buy()).toEqual(UNLOCKED);
});

test('queries the purchases after restoring', async () => {
  iap.getAvailablePurchases.mockResolvedValue([]);
  iap.restorePurchases.mockImplementation(async () => {
    iap.getAvailablePurchases.mockResolvedValue([PURCHASE]);
  });
  expect(await billing.restore()).toEqual(UNLOCKED);
});

test('reports a purchase event only once the purchase is complete', () => {
  const listener = jest.fn();
  billing.onPurchase(listener);
  [PENDING_PURCHASE, PURCHASE].forEach(iap.purchaseUpdatedListener.mock.calls[0][0]);
  expect(listener.mock.calls).toEqual([[UNLOCKED]]);
});
