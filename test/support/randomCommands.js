import { createBin, setBinAlias } from '../../app/store/commands/binCommands';
import { deleteRecords, restoreRecords } from '../../app/store/commands/deleteCommands';
import { checkOutItem, saveBinContents } from '../../app/store/commands/itemCommands';
import { moveBins, moveItems } from '../../app/store/commands/moveCommands';
import { purgeRecords } from '../../app/store/commands/purgeCommands';
import { createShelf, renameShelf, reorderShelves } from '../../app/store/commands/shelfCommands';

// Each builder returns `[command, input]`. `pickId(type)` chooses one of the zone's records, deleted
// or not, and `text` is a short name.
const BUILDERS_BY_NAME = {
  createShelf: ({ zoneId, text }) => [createShelf, { zoneId, name: text, locationName: 'Garage' }],
  renameShelf: ({ pickId, text }) => [renameShelf, { shelfId: pickId('shelf'), name: text }],
  reorderShelves: ({ pickId }) => [
    reorderShelves,
    { shelfIds: [pickId('shelf'), pickId('shelf')] },
  ],
  createBin: ({ pickId }) => [createBin, { shelfId: pickId('shelf') }],
  setBinAlias: ({ pickId, text }) => [setBinAlias, { binId: pickId('bin'), labelAlias: text }],
  moveBin: ({ pickId }) => [
    moveBins,
    { moves: [{ id: pickId('bin'), parentId: pickId('shelf') }] },
  ],
  addItem: ({ pickId, text }) => [
    saveBinContents,
    { binId: pickId('bin'), items: [{ name: text }] },
  ],
  editItem({ pickId, text }) {
    const id = pickId('item');
    const input = { binId: pickId('bin'), originalItems: [{ id }], items: [{ id, name: text }] };
    return [saveBinContents, input];
  },
  moveItem: ({ pickId }) => [
    moveItems,
    { moves: [{ id: pickId('item'), parentId: pickId('bin') }] },
  ],
  checkOutItem: ({ pickId, text }) => [
    checkOutItem,
    { itemId: pickId('item'), checkoutNote: text },
  ],
  deleteItem: ({ pickId }) => [deleteRecords, { ids: [pickId('item')] }],
  deleteBin: ({ pickId }) => [deleteRecords, { ids: [pickId('bin')] }],
  deleteShelf: ({ pickId }) => [deleteRecords, { ids: [pickId('shelf')] }],
  restoreItem: ({ pickId, text }) => [
    restoreRecords,
    { ids: [pickId('item')], fallbackName: text },
  ],
  restoreBin: ({ pickId, text }) => [restoreRecords, { ids: [pickId('bin')], fallbackName: text }],
  purgeBin: ({ zoneId, pickId }) => [purgeRecords, { targets: [{ zoneId, id: pickId('bin') }] }],
};

export const COMMAND_NAMES = Object.keys(BUILDERS_BY_NAME);

const REFUSAL_CODES = ['REMOVED', 'OWNER_LIMIT'];

/**
 * Runs a generated user command on the device's zone. Resolves to the fields that it wrote, as
 * `{ id, name, value, timestamp, previousTimestamp }`; to none when the store refuses it.
 */
export async function runRandomCommand({ store, zoneId }, { name, indexes, text }) {
  const records = store.reader.listRecords(zoneId);
  const remainingIndexes = [...indexes];
  function pickId(type) {
    const candidates = records.filter((record) => record.type === type);
    return candidates[remainingIndexes.pop() % candidates.length].id;
  }

  try {
    await store.run(...BUILDERS_BY_NAME[name]({ zoneId, pickId, text }));
  } catch (error) {
    if (!REFUSAL_CODES.includes(error.code)) throw error;
  }

  const previousById = new Map(records.map((record) => [record.id, record]));
  return store.reader.listRecords(zoneId).flatMap(({ id, fields, timestamps }) => {
    const previous = previousById.get(id);
    return Object.entries(fields)
      .filter(
        ([fieldName, value]) =>
          value !== previous?.fields[fieldName] ||
          timestamps[fieldName] !== previous.timestamps[fieldName],
      )
      .map(([fieldName, value]) => ({
        id,
        name: fieldName,
        value,
        timestamp: timestamps[fieldName],
        previousTimestamp: previous?.timestamps[fieldName] ?? 0,
      }));
  });
}
