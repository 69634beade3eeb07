import sumBy from 'lodash/sumBy';

import { formatBinCode, parseBinCode } from '../utils/bins/binCodes';
import { compareItems } from '../utils/csv/compareItems';
import { groupRowsByBin, isCompatibleName } from '../utils/csv/groupRowsByBin';
import { matchSavedBins } from '../utils/csv/matchSavedBins';
import { foldText } from '../utils/text/foldText';

/**
 * What importing CsvRows would add to a zone.
 *
 * @typedef {object} ImportPlan
 * @property {{locationName: string, shelfName: string}[]} newShelves
 * @property {{locationName, shelfName, code, takenCode, labelAlias, importKey, items}[]} newBins
 *   `takenCode` is the file's code when that was taken, and otherwise null.
 * @property {{bin: SavedBin, importKey, newItems: object[], conflicts: object[]}[]} matchedBins
 * @property {number} newItemCount
 * @property {number} savedItemCount The file's items that are already in their bin.
 */

export const getShelfKey = ({ locationName, shelfName }) =>
  foldText(`${locationName}\n${shelfName}`);

/** Returns the zone's shelves, each with `locationName` and `shelfName`. */
export function listNamedShelves(snapshot, zoneId) {
  return snapshot.locations
    .filter((location) => location.zoneId === zoneId)
    .flatMap(({ name, shelves }) =>
      shelves.map((shelf) => ({ ...shelf, locationName: name, shelfName: shelf.name })),
    );
}

function listSavedBins(reader, shelves) {
  return shelves.flatMap(({ bins, locationName, shelfName }) =>
    bins.map((bin) => {
      const importKey = reader.getRecord(bin.zoneId, bin.id).fields.importKey ?? null;
      return { ...bin, locationName, shelfName, importKey };
    }),
  );
}

/** A bin keeps the file's code only if no bin of the zone, deleted or not, has had it. */
function assignCodes(reader, zoneId, fileBins) {
  const binRecords = reader.listRecords(zoneId).filter((record) => record.type === 'bin');
  const usedCodes = new Set(binRecords.map((record) => record.fields.code));
  let highestCodeNumber = fileBins.reduce(
    (highest, { binCode }) => Math.max(highest, binCode ? parseBinCode(binCode) : 0),
    reader.getHighestCodeNumber(zoneId),
  );

  return fileBins.map(({ binCode, ...fileBin }) => {
    if (binCode && !usedCodes.has(binCode)) {
      usedCodes.add(binCode);
      return { ...fileBin, code: binCode, takenCode: null };
    }
    highestCodeNumber += 1;
    return { ...fileBin, code: formatBinCode(highestCodeNumber), takenCode: binCode };
  });
}

/** Returns the shelves that are needed and not saved, in the order of the file. */
function listNewShelves({ savedShelves, neededShelves, fileShelves }) {
  const missingKeys = new Set(neededShelves.map(getShelfKey));
  savedShelves.forEach((shelf) => missingKeys.delete(getShelfKey(shelf)));
  return [...fileShelves, ...neededShelves].filter(
    (shelf) => missingKeys.size > 0 && missingKeys.delete(getShelfKey(shelf)),
  );
}

/** A file cannot tell apart the bins of a shelf that share a code, so it lists their items as one. */
function listComparableItems(snapshot, bin) {
  return snapshot.shelvesById
    .get(bin.shelfId)
    .bins.filter(
      (other) => other.code === bin.code && isCompatibleName(other.labelAlias, bin.labelAlias),
    )
    .flatMap((other) => other.items);
}

/** Returns an ImportPlan. `defaultName` names a location or shelf that the file leaves out. */
export function planImport({ reader, snapshot }, { zoneId, rows, defaultName }) {
  const getShelfNames = ({ locationName, shelfName }) => ({
    locationName: locationName ?? defaultName,
    shelfName: shelfName ?? defaultName,
  });
  const savedShelves = listNamedShelves(snapshot, zoneId);
  const fileBins = groupRowsByBin(rows);
  const savedBinByFileBin = matchSavedBins(fileBins, listSavedBins(reader, savedShelves));

  const unmatchedBins = fileBins
    .filter((fileBin) => !savedBinByFileBin.has(fileBin))
    .map((fileBin) => ({ ...fileBin, ...getShelfNames(fileBin) }));
  const newBins = assignCodes(reader, zoneId, unmatchedBins);
  const matchedBins = Array.from(savedBinByFileBin, ([fileBin, bin]) => ({
    bin,
    importKey: fileBin.importKey,
    ...compareItems(fileBin.items, listComparableItems(snapshot, bin)),
  }));
  const emptyShelfRows = rows.filter((row) => !row.binCode && !row.labelAlias);
  const newShelves = listNewShelves({
    savedShelves,
    neededShelves: [...newBins, ...emptyShelfRows].map(getShelfNames),
    fileShelves: rows.map(getShelfNames),
  });

  const newItemCount = sumBy(newBins, 'items.length') + sumBy(matchedBins, 'newItems.length');
  const savedItemCount = sumBy(fileBins, 'items.length') - newItemCount;
  return { newShelves, newBins, matchedBins, newItemCount, savedItemCount };
}
