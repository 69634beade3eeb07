import { formatBinCode, parseBinCode } from '../../app/utils/bins/binCodes';
import { OWN_ZONE_ID } from '../../app/utils/records/recordTypes';

/**
 * A command that writes a whole inventory, past the free limit and the role check:
 *
 *     { Garage: { 'Top shelf': [{ code: 'B014', labelAlias: 'TOOLS', items: ['Hammer'] }] } }
 *
 * Every property of a bin is optional. An item is a name or `{ name, brand, quantity,
 * checkedOutAt, checkoutNote }`, and `fileRefs` lists the bin's photos. `zone` is a shared zone,
 * `{ id, role, ownerName }`, whose records are seeded as already synced.
 */
export function seedInventory(transaction, { locations, zone }) {
  const zoneId = zone?.id ?? OWN_ZONE_ID;
  const { now } = transaction;
  let codeNumber = transaction.reader.getHighestCodeNumber(zoneId);
  if (zone) transaction.putZone(zone);

  function addRecord(type, fields) {
    const id = transaction.createId();
    const timestamps = Object.fromEntries(Object.keys(fields).map((name) => [name, now]));
    transaction.putRecord({
      zoneId,
      id,
      type,
      fields,
      timestamps,
      cloudVersion: null,
      isPending: !zone,
    });
    return id;
  }

  function addItem(binId, item, index) {
    const {
      name,
      brand = null,
      quantity = 1,
      ...fields
    } = typeof item === 'string' ? { name: item } : item;
    addRecord('item', {
      binId,
      content: { name, brand, quantity },
      source: 'typed',
      createdAt: now + index,
      ...fields,
    });
  }

  function addBin(
    shelfId,
    { code = formatBinCode(codeNumber + 1), labelAlias = null, items = [], fileRefs = [] },
  ) {
    codeNumber = Math.max(codeNumber, parseBinCode(code));
    const binId = addRecord('bin', { shelfId, code, labelAlias });
    items.forEach((item, index) => addItem(binId, item, index));
    fileRefs.forEach((fileRef, index) =>
      addRecord('photo', { binId, fileRef, takenAt: now + index }),
    );
  }

  Object.entries(locations).forEach(([locationName, shelves], locationIndex) => {
    const locationId = addRecord('location', {
      name: locationName,
      sortIndex: locationIndex,
      createdAt: now,
    });
    Object.entries(shelves).forEach(([name, bins], sortIndex) => {
      const shelfId = addRecord('shelf', { locationId, name, sortIndex });
      bins.forEach((bin) => addBin(shelfId, bin));
    });
  });
}
