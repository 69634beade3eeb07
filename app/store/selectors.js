import countBy from 'lodash/countBy';
import maxBy from 'lodash/maxBy';
import sumBy from 'lodash/sumBy';

import { getBinLabel } from '../utils/bins/getBinLabel';
import { OWN_ZONE_ID } from '../utils/records/recordTypes';
import { compareNaturally } from '../utils/text/compareNaturally';
import { foldText } from '../utils/text/foldText';

export function selectZone(snapshot, zoneId) {
  return snapshot.zones.find((zone) => zone.id === zoneId);
}

export function selectCanEdit(snapshot, zoneId) {
  const role = selectZone(snapshot, zoneId)?.role;
  return role === 'owner' || role === 'editor';
}

/** Whether the user is in someone's household and owns no location. */
export function selectIsMemberOnly(snapshot) {
  const ownsLocation = snapshot.locations.some((location) => location.zoneId === OWN_ZONE_ID);
  return snapshot.zones.length > 1 && !ownsLocation;
}

/** Returns the zones where the screens offer to add things. Empty for a pure viewer. */
export function selectWritableZones(snapshot) {
  const isMemberOnly = selectIsMemberOnly(snapshot);
  return snapshot.zones.filter(
    ({ role }) => role === 'editor' || (role === 'owner' && !isMemberOnly),
  );
}

export function selectOwnBinCount(snapshot) {
  return selectZone(snapshot, OWN_ZONE_ID).binCount;
}

/** Returns the shelf and the location of a bin in the snapshot. */
export function selectBinPath(snapshot, bin) {
  const shelf = snapshot.shelvesById.get(bin.shelfId);
  return { shelf, location: snapshot.locationsById.get(shelf.locationId) };
}

/** Returns "Top shelf · Garage". */
export function selectBinPathText(snapshot, bin) {
  const { shelf, location } = selectBinPath(snapshot, bin);
  return `${shelf.name} · ${location.name}`;
}

/** Returns the other bins whose alias reads the same, ignoring case and accents. */
export function selectBinsWithAlias(snapshot, labelAlias, excludedBinId) {
  if (!labelAlias) return [];
  const foldedAlias = foldText(labelAlias);
  return snapshot.bins.filter(
    (bin) => bin.id !== excludedBinId && bin.labelAlias && foldText(bin.labelAlias) === foldedAlias,
  );
}

/** Whether another bin of the same zone took the same code while its device was offline. */
export function selectHasDuplicateCode(snapshot, { id, zoneId, code }) {
  return snapshot.bins.some((bin) => bin.id !== id && bin.zoneId === zoneId && bin.code === code);
}

export function sortBinsByLabel(bins) {
  return [...bins].sort(
    (a, b) => compareNaturally(getBinLabel(a), getBinLabel(b)) || compareNaturally(a.code, b.code),
  );
}

export function countItems(bins) {
  return sumBy(bins, 'itemCount');
}

/** Returns the shelf with `shelfId`, or else the first shelf, or undefined when there is none. */
export function selectShelfOrFirst(snapshot, shelfId) {
  return (
    snapshot.shelvesById.get(shelfId) ??
    snapshot.locations.flatMap((location) => location.shelves)[0]
  );
}

/** Returns the id of the shelf with most of `binIds`. On a tie it stays on `currentShelfId`. */
export function selectShelfInView(snapshot, binIds, currentShelfId) {
  const shelfIds = binIds.map((binId) => snapshot.binsById.get(binId)?.shelfId).filter(Boolean);
  const binCounts = countBy(shelfIds);
  return maxBy([currentShelfId, ...shelfIds], (shelfId) => binCounts[shelfId] ?? 0);
}

/**
 * Returns each editable list with something to reorder: a zone's locations, as `{ id, entries }`,
 * or a location's shelves, as `{ id, entries, location }`.
 */
export function selectReorderableLists(snapshot) {
  return selectWritableZones(snapshot)
    .flatMap((zone) => {
      const locations = snapshot.locations.filter((location) => location.zoneId === zone.id);
      const shelfLists = locations.map((location) => ({
        id: location.id,
        entries: location.shelves,
        location,
      }));
      return [{ id: zone.id, entries: locations }, ...shelfLists];
    })
    .filter((list) => list.entries.length > 1);
}
