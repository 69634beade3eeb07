import { useEffect, useState } from 'react';

import { useEntitlement } from '../context/EntitlementContext';
import { useServices } from '../context/ServicesContext';

/**
 * The state of the purchase sheet. `activity` names the request in progress, and `noticeCode` the
 * outcome of the last one that did not unlock: a Billing error code or NOTHING_TO_RESTORE.
 */
export function usePurchase() {
  const { billing, logger } = useServices();
  const { buy, restore } = useEntitlement();
  const [displayPrice, setDisplayPrice] = useState(null);
  const [activity, setActivity] = useState('loading');
  const [noticeCode, setNoticeCode] = useState(null);

  useEffect(() => {
    if (activity !== 'loading') return;
    billing
      .getProduct()
      .then((product) => setDisplayPrice(product.displayPrice))
      .catch((error) => {
        logger.warn('Loading the product failed', error);
        setNoticeCode(error.code);
      })
      .finally(() => setActivity(null));
  }, [activity, billing, logger]);

  function startActivity(nextActivity) {
    setNoticeCode(null);
    setActivity(nextActivity);
  }

  async function runActivity(nextActivity, request) {
    startActivity(nextActivity);
    try {
      await request();
    } catch (error) {
      logger.warn(`The store request failed while ${nextActivity}`, error);
      setNoticeCode(error.code);
    } finally {
      setActivity(null);
    }
  }

  async function restoreOrNotify() {
    if (!(await restore())) setNoticeCode('NOTHING_TO_RESTORE');
  }

  return {
    displayPrice,
    activity,
    noticeCode,
    reloadProduct: () => startActivity('loading'),
    buyUnlock: () => runActivity('buying', buy),
    restoreUnlock: () => runActivity('restoring', restoreOrNotify),
  };
}
