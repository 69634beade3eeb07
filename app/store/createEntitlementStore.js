import { createEmitter } from '../utils/events/createEmitter';

export const ENTITLEMENT_KEY = 'entitlement';

/**
 * @typedef {object} EntitlementState
 * @property {boolean} unlocked
 * @property {'purchase'|'family'|null} source
 * @property {boolean} isVerified Whether the store, rather than the cache, gave this answer.
 * @property {boolean} isAwaitingApproval Whether a purchase made since launch is still pending.
 */

/** Keeps the entitlement in step with Billing, its cache and the inventory store's free limit. */
export function createEntitlementStore({ billing, clock, inventoryStore, keyValueStore, logger }) {
  const changes = createEmitter();
  let state = { unlocked: false, source: null, isVerified: false, isAwaitingApproval: false };
  let purchaseCount = 0;

  function updateState(updates) {
    state = { ...state, ...updates };
    inventoryStore.setUnlocked(state.unlocked);
    changes.emit();
  }

  function saveOwnership({ unlocked, source }) {
    const isAwaitingApproval = state.isAwaitingApproval && !unlocked;
    updateState({ unlocked, source, isVerified: true, isAwaitingApproval });
    keyValueStore
      .write(ENTITLEMENT_KEY, { unlocked, source, verifiedAt: clock.getTime() })
      .catch((error) => logger.warn('Caching the entitlement failed', error));
  }

  function savePurchase(ownership) {
    purchaseCount += 1;
    saveOwnership(ownership);
  }

  /** Drops an answer that a purchase overtook, since it describes the time before that purchase. */
  async function queryOwnership(request) {
    const previousPurchaseCount = purchaseCount;
    const ownership = await request();
    if (purchaseCount === previousPurchaseCount) saveOwnership(ownership);
  }

  async function loadCache() {
    try {
      const cached = await keyValueStore.read(ENTITLEMENT_KEY);
      if (!cached?.unlocked || state.isVerified) return;
      updateState({ unlocked: true, source: cached.source });
    } catch (error) {
      logger.warn('Reading the cached entitlement failed', error);
    }
  }

  function refresh() {
    return queryOwnership(billing.getOwnership).catch((error) =>
      logger.warn('Querying the entitlement failed; keeping the cached one', error),
    );
  }

  return {
    getState: () => state,
    subscribe: changes.subscribe,
    /** Never rejects. */
    refresh,
    /** Returns the function that stops listening for purchases. */
    start() {
      loadCache().then(refresh);
      return billing.onPurchase(savePurchase);
    },
    /** Rejects like `billing.buy`, except that a pending purchase sets `isAwaitingApproval`. */
    async buy() {
      try {
        savePurchase(await billing.buy());
      } catch (error) {
        if (error.code !== 'PURCHASE_PENDING') throw error;
        updateState({ isAwaitingApproval: !state.unlocked });
      }
    },
    /** Resolves to whether the app is unlocked afterwards. */
    async restore() {
      await queryOwnership(billing.restore);
      return state.unlocked;
    },
  };
}
