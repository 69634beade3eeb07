import { getUpdatedAt, isDeleted } from '../utils/records/recordTypes';

/**
 * @typedef {object} Item
 * @property {string} id
 * @property {string} binId
 * @property {string} name
 * @property {string|null} brand
 * @property {number} quantity
 * @property {'recognized'|'typed'} source
 * @property {number|null} checkedOutAt
 * @property {string|null} checkoutNote
 * @property {number} createdAt
 * @property {number} updatedAt
 *
 * @typedef {{id: string, zoneId: string, binId: string, fileRef: string, takenAt: number}} Photo
 *
 * @typedef {object} Bin
 * @property {string} id
 * @property {string} zoneId
 * @property {string} shelfId
 * @property {string} code
 * @property {string|null} labelAlias
 * @property {string|null} tagId
 * @property {Item[]} items In the order of entry.
 * @property {Photo[]} photos Newest first.
 * @property {number} itemCount
 * @property {number} updatedAt The latest write to the bin, its items or its photos.
 */

const compareItems = (a, b) => a.createdAt - b.createdAt || (a.id < b.id ? -1 : 1);
const comparePhotos = (a, b) => b.takenAt - a.takenAt || (a.id < b.id ? -1 : 1);

function buildItem({ id, fields }, updatedAt) {
  const { content } = fields;
  return {
    id,
    binId: fields.binId,
    name: content.name,
    brand: content.brand ?? null,
    quantity: content.quantity,
    source: fields.source,
    checkedOutAt: fields.checkedOutAt ?? null,
    checkoutNote: fields.checkoutNote ?? null,
    createdAt: fields.createdAt,
    updatedAt,
  };
}

function buildPhoto({ id, zoneId, fields }) {
  return { id, zoneId, binId: fields.binId, fileRef: fields.fileRef, takenAt: fields.takenAt };
}

/** Returns the Bin that screens read, from a bin record and its child records. */
export function buildBin(record, children) {
  const items = [];
  const photos = [];
  let updatedAt = getUpdatedAt(record);

  for (const child of children) {
    const childUpdatedAt = getUpdatedAt(child);
    if (childUpdatedAt > updatedAt) updatedAt = childUpdatedAt;
    if (isDeleted(child)) continue;
    if (child.type === 'item' && child.fields.content) items.push(buildItem(child, childUpdatedAt));
    if (child.type === 'photo' && child.fields.fileRef) photos.push(buildPhoto(child));
  }

  return {
    id: record.id,
    zoneId: record.zoneId,
    shelfId: record.fields.shelfId,
    code: record.fields.code,
    labelAlias: record.fields.labelAlias ?? null,
    tagId: record.fields.tagId ?? null,
    items: items.sort(compareItems),
    photos: photos.sort(comparePhotos),
    itemCount: items.length,
    updatedAt,
  };
}
