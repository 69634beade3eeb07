import { createEntitlementStore } from './createEntitlementStore';
import { createFakeKeyValueStore, createFakeLogger } from '../../test/fakes/basicFakes';
import { createFakeBilling } from '../../test/fakes/createFakeBilling';

const NOW = 1800000000000;
const CACHED_UNLOCK = { unlocked: true, source: 'family', verifiedAt: 1 };

async function startStore({ cached, ...billingOptions } = {}) {
  const billing = createFakeBilling(billingOptions);
  const keyValueStore = createFakeKeyValueStore();
  const inventoryStore = { setUnlocked: jest.fn() };
  if (cached) await keyValueStore.write('entitlement', cached);
  const store = createEntitlementStore({
    billing,
    clock: { getTime: () => NOW },
    inventoryStore,
    keyValueStore,
    logger: createFakeLogger(),
  });
  store.start();
  await new Promise(setImmediate);
  return { store, billing, inventoryStore, keyValueStore };
}

test('keeps the cached entitlement when the store is unreachable at launch', async () => {
  const { store } = await startStore({ cached: CACHED_UNLOCK, outcome: 'unreachable' });
  expect(store.getState()).toMatchObject({ unlocked: true, source: 'family', isVerified: false });
});

test('locks at launch when the store no longer lists the cached purchase', async () => {
  const { inventoryStore } = await startStore({ cached: CACHED_UNLOCK });
  expect(inventoryStore.setUnlocked).toHaveBeenLastCalledWith(false);
});

test('caches a purchase with the time of verification', async () => {
  const { store, keyValueStore } = await startStore();
  await store.buy();
  const expected = { unlocked: true, source: 'purchase', verifiedAt: NOW };
  expect(await keyValueStore.read('entitlement')).toEqual(expected);
});

test('unlocks although the cache cannot be written', async () => {
  const { store, keyValueStore } = await startStore();
  keyValueStore.write = () => Promise.reject(new Error('disk is full'));
  await store.buy();
  expect(store.getState().unlocked).toBe(true);
});

test('ignores a locked answer that was requested before a purchase', async () => {
  const { store, billing } = await startStore();
  let resolveQuery;
  jest
    .spyOn(billing, 'getOwnership')
    .mockReturnValueOnce(new Promise((resolve) => (resolveQuery = resolve)));
  const refresh = store.refresh();
  await store.buy();

  resolveQuery({ unlocked: false, source: null });
  await refresh;

  expect(store.getState().unlocked).toBe(true);
});

test('stays locked while a purchase awaits approval', async () => {
  const { store } = await startStore({ outcome: 'pending' });
  await store.buy();
  expect(store.getState()).toMatchObject({ unlocked: false, isAwaitingApproval: true });
});

test('unlocks when a pending purchase is approved', async () => {
  const { store, billing } = await startStore({ outcome: 'pending' });
  await store.buy();
  billing.completePurchase();
  expect(store.getState()).toMatchObject({ unlocked: true, isAwaitingApproval: false });
});
