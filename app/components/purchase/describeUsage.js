import { FREE_BIN_LIMIT } from '../../utils/records/limits';

/** Returns "3 of 5 bins", or "7 bins" when a refund or a sync left more than the limit. */
export function describeUsage(t, binCount) {
  if (binCount > FREE_BIN_LIMIT) return t('common.binCount', { count: binCount });
  return t('purchase.usage', { binCount, limit: FREE_BIN_LIMIT });
}
