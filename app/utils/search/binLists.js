import countBy from 'lodash/countBy';
import orderBy from 'lodash/orderBy';

import { foldText } from '../text/foldText';

const RECENT_BIN_COUNT = 8;

export function listRecentBins(bins, count = RECENT_BIN_COUNT) {
  return orderBy(bins, 'updatedAt', 'desc').slice(0, count);
}

/** Returns the items that are taken out, the latest first. */
export function listCheckedOutItems(bins) {
  const items = bins.flatMap((bin) => bin.items.filter((item) => item.checkedOutAt !== null));
  return orderBy(items, 'checkedOutAt', 'desc');
}

/** Returns the ids of the bins whose alias another bin has too, ignoring case and accents. */
export function findSharedAliasBinIds(bins) {
  const aliasedBins = bins.filter((bin) => bin.labelAlias);
  const getAliasKey = (bin) => foldText(bin.labelAlias);
  const binCountsByAlias = countBy(aliasedBins, getAliasKey);
  return new Set(
    aliasedBins.filter((bin) => binCountsByAlias[getAliasKey(bin)] > 1).map((bin) => bin.id),
  );
}
