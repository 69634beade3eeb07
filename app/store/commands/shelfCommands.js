import { OWN_ZONE_ID } from '../../utils/records/recordTypes';
import { compareNaturally } from '../../utils/text/compareNaturally';
import { parseInput, containerNameSchema } from '../schemas';
import { requireLiveRecord } from './guards';

export function getNextSortIndex(siblings) {
  return Math.max(-1, ...siblings.map((sibling) => sibling.sortIndex)) + 1;
}

function findOrCreateLocation(transaction, zoneId, name) {
  const locations = transaction.snapshot.locations.filter((location) => location.zoneId === zoneId);
  const existing = locations.find((location) => compareNaturally(location.name, name) === 0);
  if (existing) return existing;

  const fields = { name, sortIndex: getNextSortIndex(locations), createdAt: transaction.now };
  return { id: transaction.createRecord({ zoneId, type: 'location', fields }).id, shelves: [] };
}

/** Adds a shelf to the zone's location named `locationName`, which is created when it is new. */
export function createShelf(transaction, { name, locationName, zoneId = OWN_ZONE_ID }) {
  const shelfName = parseInput(containerNameSchema, name);
  const location = findOrCreateLocation(
    transaction,
    zoneId,
    parseInput(containerNameSchema, locationName),
  );
  const fields = {
    locationId: location.id,
    name: shelfName,
    sortIndex: getNextSortIndex(location.shelves),
  };
  const shelf = transaction.createRecord({ zoneId, type: 'shelf', fields });
  return { shelfId: shelf.id, locationId: location.id };
}

function renameRecord(transaction, type, id, name) {
  const record = requireLiveRecord(transaction, type, id);
  transaction.updateRecord(record, { name: parseInput(containerNameSchema, name) });
}

export function renameLocation(transaction, { locationId, name }) {
  renameRecord(transaction, 'location', locationId, name);
}

export function renameShelf(transaction, { shelfId, name }) {
  renameRecord(transaction, 'shelf', shelfId, name);
}

function reorderRecords(transaction, type, ids) {
  ids.forEach((id, sortIndex) => {
    transaction.updateRecord(requireLiveRecord(transaction, type, id), { sortIndex });
  });
}

export function reorderLocations(transaction, { locationIds }) {
  reorderRecords(transaction, 'location', locationIds);
}

export function reorderShelves(transaction, { shelfIds }) {
  reorderRecords(transaction, 'shelf', shelfIds);
}
