import { buildBin } from './buildBin';
import { isDeleted, ZONE_RECORD_ID } from '../utils/records/recordTypes';
import { compareNaturally } from '../utils/text/compareNaturally';

/**
 * @typedef {object} Zone
 * @property {string} id
 * @property {'owner'|'editor'|'viewer'} role
 * @property {string|null} ownerName
 * @property {boolean} isUnlocked Whether the zone record says that its owner has unlocked.
 * @property {number} binCount
 *
 * @typedef {{id, zoneId, name: string, sortIndex: number, shelves: Shelf[]}} Location
 * @typedef {{id, zoneId, locationId, name: string, sortIndex: number, bins: Bin[]}} Shelf
 *
 * Everything that is not deleted and has no deleted ancestor.
 *
 * @typedef {object} Inventory
 * @property {Zone[]} zones Own zone first.
 * @property {Location[]} locations By zone, then in the user's order.
 * @property {Bin[]} bins
 * @property {Map<string, Location>} locationsById
 * @property {Map<string, Shelf>} shelvesById
 * @property {Map<string, Bin>} binsById
 */

const compareBySortIndex = (a, b) => a.sortIndex - b.sortIndex || compareNaturally(a.name, b.name);

/**
 * Returns the Inventory of the records in `reader`. A Bin in `reusableBinsById` is kept by
 * identity, so one edit costs one bin rather than every item.
 */
export function buildInventory(reader, reusableBinsById = new Map()) {
  const locationsById = new Map();
  const shelvesById = new Map();
  const binsById = new Map();

  // A restored backup can put one id in two zones. The earlier zone, the user's own, shows it.
  function buildChildren({ zoneId, parentId, type, viewsById, buildView }) {
    const views = [];
    for (const record of reader.listChildren(zoneId, parentId)) {
      if (record.type !== type || isDeleted(record) || viewsById.has(record.id)) continue;
      const view = buildView(record);
      viewsById.set(record.id, view);
      views.push(view);
    }
    return views;
  }

  function getOrBuildBin(record) {
    const reusableBin = reusableBinsById.get(record.id);
    if (reusableBin?.zoneId === record.zoneId) return reusableBin;
    return buildBin(record, reader.listChildren(record.zoneId, record.id));
  }

  function buildShelf({ id, zoneId, fields }) {
    const bins = buildChildren({
      zoneId,
      parentId: id,
      type: 'bin',
      viewsById: binsById,
      buildView: getOrBuildBin,
    });
    const { locationId, sortIndex } = fields;
    return { id, zoneId, locationId, name: fields.name ?? '', sortIndex, bins };
  }

  function buildLocation({ id, zoneId, fields }) {
    const shelves = buildChildren({
      zoneId,
      parentId: id,
      type: 'shelf',
      viewsById: shelvesById,
      buildView: buildShelf,
    }).sort(compareBySortIndex);
    return { id, zoneId, name: fields.name ?? '', sortIndex: fields.sortIndex, shelves };
  }

  const zones = [];
  const locations = [];
  for (const zone of reader.listZones()) {
    const previousBinCount = binsById.size;
    const zoneLocations = buildChildren({
      zoneId: zone.id,
      parentId: null,
      type: 'location',
      viewsById: locationsById,
      buildView: buildLocation,
    });
    locations.push(...zoneLocations.sort(compareBySortIndex));
    zones.push({
      ...zone,
      isUnlocked: reader.getRecord(zone.id, ZONE_RECORD_ID)?.fields.isUnlocked === true,
      binCount: binsById.size - previousBinCount,
    });
  }

  const bins = Array.from(binsById.values());
  return { zones, locations, bins, locationsById, shelvesById, binsById };
}
