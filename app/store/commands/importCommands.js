import memoize from 'lodash/memoize';

import { foldText } from '../../utils/text/foldText';
import { getShelfKey, listNamedShelves, planImport } from '../planImport';
import {
  aliasSchema,
  containerNameSchema,
  brandSchema,
  itemNameSchema,
  parseInput,
  quantitySchema,
} from '../schemas';
import { requireBinCapacity } from './guards';
import { getNextSortIndex } from './shelfCommands';

/** Creates the shelves and their missing locations. Returns every shelf's id by its key. */
function createShelves(transaction, zoneId, newShelves) {
  const savedLocations = transaction.snapshot.locations.filter((entry) => entry.zoneId === zoneId);
  const savedShelves = listNamedShelves(transaction.snapshot, zoneId);
  const shelfIdByKey = new Map(savedShelves.map((shelf) => [getShelfKey(shelf), shelf.id]));
  const locationsByKey = new Map(
    savedLocations.map(({ id, name, shelves }) => [
      foldText(name),
      { id, nextSortIndex: getNextSortIndex(shelves) },
    ]),
  );
  let nextLocationIndex = getNextSortIndex(savedLocations);

  function getOrCreateLocation(name) {
    if (!locationsByKey.has(foldText(name))) {
      const fields = {
        name: parseInput(containerNameSchema, name),
        sortIndex: nextLocationIndex++,
        createdAt: transaction.now,
      };
      const { id } = transaction.createRecord({ zoneId, type: 'location', fields });
      locationsByKey.set(foldText(name), { id, nextSortIndex: 0 });
    }
    return locationsByKey.get(foldText(name));
  }

  for (const shelf of newShelves) {
    const location = getOrCreateLocation(shelf.locationName);
    const fields = {
      locationId: location.id,
      name: parseInput(containerNameSchema, shelf.shelfName),
      sortIndex: location.nextSortIndex++,
    };
    const { id } = transaction.createRecord({ zoneId, type: 'shelf', fields });
    shelfIdByKey.set(getShelfKey(shelf), id);
  }
  return shelfIdByKey;
}

/** yup costs more than all else in an import, so each distinct brand and quantity is checked once. */
function createContentParser() {
  const parseBrand = memoize((brand) => parseInput(brandSchema, brand));
  const parseQuantity = memoize((quantity) => parseInput(quantitySchema, quantity));
  return ({ name, brand, quantity }) => ({
    name: parseInput(itemNameSchema, name),
    brand: parseBrand(brand),
    quantity: parseQuantity(quantity),
  });
}

/** `createdAt` orders a bin's items, so the new ones follow the saved ones in the file's order. */
function appendItems(transaction, { id: binId, zoneId, items = [] }, contents) {
  let createdAt = Math.max(transaction.now, items.at(-1)?.createdAt ?? 0);
  for (const content of contents) {
    createdAt += 1;

    const fields = { binId, content, source: 'typed', createdAt };
    transaction.createRecord({ zoneId, type: 'item', fields });
  }
}

/** Adds what planImport finds new in `input.rows`, and returns the plan. No saved item changes. */
export function importRows(transaction, input) {
  const { zoneId } = input;
  const plan = planImport(transaction, input);
  const shelfIdByKey = createShelves(transaction, zoneId, plan.newShelves);
  requireBinCapacity(transaction, zoneId, plan.newBins.length);
  const parseContent = createContentParser();

  for (const newBin of plan.newBins) {
    const fields = {
      shelfId: shelfIdByKey.get(getShelfKey(newBin)),
      code: newBin.code,
      importKey: newBin.importKey,
      labelAlias: parseInput(aliasSchema, newBin.labelAlias),
      createdBy: transaction.reader.getMetadata('accountId'),
    };
    const bin = transaction.createRecord({ zoneId, type: 'bin', fields });
    appendItems(transaction, bin, newBin.items.map(parseContent));
  }
  for (const { bin, importKey, newItems } of plan.matchedBins) {
    if (newItems.length === 0) continue;
    transaction.updateRecord(transaction.reader.getRecord(zoneId, bin.id), { importKey });
    appendItems(transaction, bin, newItems.map(parseContent));
  }
  return plan;
}
