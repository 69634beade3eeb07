import isEqual from 'lodash/isEqual';

import { checkoutNoteSchema, fileRefSchema, itemContentSchema, parseInput } from '../schemas';
import { requireLiveRecord, requireShownRecord } from './guards';

const getContent = ({ name, brand, quantity }) => ({ name, brand, quantity });

function createItems(transaction, bin, rows) {
  // `createdAt` orders a bin's items, so each new item gets a later value than every other.
  const existingItems = transaction.snapshot.binsById.get(bin.id)?.items ?? [];
  const firstCreatedAt = Math.max(transaction.now, (existingItems.at(-1)?.createdAt ?? 0) + 1);

  return rows.map((row, index) => {
    const fields = {
      binId: bin.id,
      content: parseInput(itemContentSchema, getContent(row)),
      source: row.source === 'recognized' ? 'recognized' : 'typed',
      createdAt: firstCreatedAt + index,
    };
    return transaction.createRecord({ zoneId: bin.zoneId, type: 'item', fields }).id;
  });
}

function createPhotos(transaction, bin, photos) {
  for (const { fileRef, takenAt } of photos) {
    const fields = { binId: bin.id, fileRef: parseInput(fileRefSchema, fileRef), takenAt };
    transaction.createRecord({ zoneId: bin.zoneId, type: 'photo', fields });
  }
}

/**
 * Saves an item editor's rows and any new photos together. Only the difference between `items`
 * and `originalItems` (the rows as the editor opened them) is written, so an edit that synced in
 * meanwhile survives. A row without `id` is new; an original item without a row is deleted.
 *
 * @param {object} input
 * @param {string} input.binId
 * @param {Item[]} [input.originalItems]
 * @param {{id?: string, name: string, brand?: string, quantity?: number, source?: string}[]} input.items
 * @param {{fileRef: string, takenAt: number}[]} [input.photos]
 */
export function saveBinContents(transaction, { binId, originalItems = [], items, photos = [] }) {
  const bin = requireLiveRecord(transaction, 'bin', binId);
  const rowsById = new Map(items.map((row) => [row.id, row]));
  const deletedItemIds = [];

  for (const original of originalItems) {
    const row = rowsById.get(original.id);
    const record = requireShownRecord(transaction, original.id);
    if (!row) {
      transaction.updateRecord(record, { deletedAt: transaction.now });
      deletedItemIds.push(original.id);
    } else if (!isEqual(getContent(row), getContent(original))) {
      const content = parseInput(itemContentSchema, getContent(row));
      if (isEqual(content, getContent(original))) continue;
      // The user is editing this item, so a deletion that synced in meanwhile must not hide it.
      transaction.updateRecord(record, { content, deletedAt: null, purgedAt: null });
    }
  }

  const newRows = items.filter((row) => !row.id);
  const createdItemIds = createItems(transaction, bin, newRows);
  createPhotos(transaction, bin, photos);
  return { createdItemIds, deletedItemIds };
}

export function checkOutItem(transaction, { itemId, checkoutNote = null }) {
  transaction.updateRecord(requireLiveRecord(transaction, 'item', itemId), {
    checkedOutAt: transaction.now,
    checkoutNote: parseInput(checkoutNoteSchema, checkoutNote),
  });
}

export function checkInItem(transaction, { itemId }) {
  const item = requireLiveRecord(transaction, 'item', itemId);
  transaction.updateRecord(item, { checkedOutAt: null, checkoutNote: null });
}
