import maxBy from 'lodash/maxBy';
import sortBy from 'lodash/sortBy';

import { compareItems } from './compareItems';
import { isCompatibleName } from './groupRowsByBin';
import { foldText } from '../text/foldText';

/**
 * A Bin with the names of its shelf and location. `importedCode` is the code that its file gave,
 * when the import had to assign another.
 *
 * @typedef {Bin & {locationName: string, shelfName: string, importedCode: string|null}} SavedBin
 */

const getAliasKey = (labelAlias) => labelAlias && `alias ${foldText(labelAlias)}`;

function indexSavedBins(savedBins) {
  const binsByKey = new Map();
  for (const bin of savedBins) {
    for (const key of [bin.code, bin.importedCode, getAliasKey(bin.labelAlias)].filter(Boolean)) {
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

const countMissingNames = ({ locationName, shelfName }) => !locationName + !shelfName;

/**
 * Returns a Map from each FileBin that is already in the inventory to its SavedBin. An equal code
 * or alias is not enough, because every inventory has a B001 and many have a BOX 1.
 */
export function matchSavedBins(fileBins, savedBins) {
  const binsByKey = indexSavedBins(savedBins);
  const savedBinByFileBin = new Map();
  const matchedBins = new Set();

  // The surest matches go first, so that a vaguer one cannot take their bin.
  for (const isSameBin of [isUnchangedBin, isEditedBin]) {
    for (const fileBin of sortBy(fileBins, countMissingNames)) {
      if (savedBinByFileBin.has(fileBin)) continue;
      const candidates = (
        binsByKey.get(fileBin.binCode ?? getAliasKey(fileBin.labelAlias)) ?? []
      ).filter((savedBin) => !matchedBins.has(savedBin) && isSameBin(fileBin, savedBin));
      if (candidates.length === 0) continue;
      const savedBin = maxBy(candidates, (candidate) => countSharedItems(fileBin, candidate));
      savedBinByFileBin.set(fileBin, savedBin);
      matchedBins.add(savedBin);
    }
  }
  return savedBinByFileBin;
}
