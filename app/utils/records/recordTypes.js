/**
 * The stored and synced form of every entity. docs/data-formats.md lists the fields of each type.
 * Types and fields that this version does not know are kept as they are.
 *
 * @typedef {object} InventoryRecord
 * @property {string} zoneId
 * @property {string} id Lowercase UUID, or ZONE_RECORD_ID.
 * @property {'zone'|'location'|'shelf'|'bin'|'item'|'photo'} type
 * @property {Object<string, *>} fields JSON values. An absent field reads as null.
 * @property {Object<string, number>} timestamps Epoch milliseconds of each field's last write.
 * @property {string|null} cloudVersion Opaque token of the cloud row; null until it is uploaded.
 * @property {boolean} isPending Whether the record has changes that the cloud lacks.
 */

/** The local id of the zone that this device's user owns. */
export const OWN_ZONE_ID = 'own';

/** The id of a zone's single record of type 'zone'. */
export const ZONE_RECORD_ID = 'zone';

export const PARENT_FIELD_BY_TYPE = {
  shelf: 'locationId',
  bin: 'shelfId',
  item: 'binId',
  photo: 'binId',
};

/** Returns null for a location, the zone record and unknown types. */
export function getParentId(record) {
  return record.fields[PARENT_FIELD_BY_TYPE[record.type]] ?? null;
}

/** Checks the record's own fields only; a deleted ancestor also hides it. */
export function isDeleted({ fields }) {
  return fields.deletedAt != null || fields.purgedAt != null;
}

export function getUpdatedAt(record) {
  return Math.max(...Object.values(record.timestamps));
}
