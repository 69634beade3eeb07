import maxBy from 'lodash/maxBy';
import sortBy from 'lodash/sortBy';

import { compareItems } from './compareItems';
import { isCompatibleName } from './groupRowsByBin';
import { foldText } from '../text/foldText';

/**
 * A Bin with the names of its shelf and location. `importKey` is that of the last FileBin that
 * added to it, so it is recognized whatever its code, shelf or alias have become.
 *
 * @typedef {Bin & {locationName: string, shelfName: string, importKey: string|null}} SavedBin
 */

const getAliasKey = (labelAlias) => labelAlias && `alias ${foldText(labelAlias)}`;

function indexSavedBins(savedBins) {
  const binsByKey = new Map();
  for (const bin of savedBins) {
    for (const key of [bin.code, bin.importKey, getAliasKey(bin.labelAlias)].filter(Boolean)) {
      if (!binsByKey.has(key)) binsByKey.set(key, []);
      binsByKey.get(key).push(bin);
    }
  }
  return binsByKey;
}

function countSharedItems(fileBin, savedBin) {
  return fileBin.items.length - compareItems(fileBin.items, savedBin.items).newItems.length;
}

function isUnchangedBin(fileBin, savedBin) {
  return ['locationName', 'shelfName', 'labelAlias'].every((field) =>
    isCompatibleName(fileBin[field], savedBin[field]),
  );
}

/** Recognizes a bin that was moved or relabelled after the file was written. */
function isEditedBin(fileBin, savedBin) {
  const hasBothLabels = Boolean(fileBin.binCode && fileBin.labelAlias && savedBin.labelAlias);
  if (hasBothLabels && isCompatibleName(fileBin.labelAlias, savedBin.labelAlias)) return true;
  return countSharedItems(fileBin, savedBin) > fileBin.items.length / 2;
}

const getLabelKey = (fileBin) => fileBin.binCode ?? getAliasKey(fileBin.labelAlias);

// The surest rule goes first, so that a vaguer one cannot take its bin.
const MATCH_RULES = [
  { getKey: (fileBin) => fileBin.importKey, isSameBin: () => true },
  { getKey: getLabelKey, isSameBin: isUnchangedBin },
  { getKey: getLabelKey, isSameBin: isEditedBin },
];

const countMissingNames = ({ locationName, shelfName }) =>
  [locationName, shelfName].filter((name) => name === null).length;

/**
 * Returns a Map from each FileBin that is already in the inventory to its SavedBin. An equal code
 * or alias is not enough, because every inventory has a B001 and many have a BOX 1.
 */
export function matchSavedBins(fileBins, savedBins) {
  const binsByKey = indexSavedBins(savedBins);
  const savedBinByFileBin = new Map();
  const matchedBins = new Set();

  for (const { getKey, isSameBin } of MATCH_RULES) {
    for (const fileBin of sortBy(fileBins, countMissingNames)) {
      if (savedBinByFileBin.has(fileBin)) continue;
      const candidates = (binsByKey.get(getKey(fileBin)) ?? []).filter(
        (savedBin) => !matchedBins.has(savedBin) && isSameBin(fileBin, savedBin),
      );
      if (candidates.length === 0) continue;
      const savedBin = maxBy(candidates, (candidate) => countSharedItems(fileBin, candidate));
      savedBinByFileBin.set(fileBin, savedBin);
      matchedBins.add(savedBin);
    }
  }
  return savedBinByFileBin;
}
