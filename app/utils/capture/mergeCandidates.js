import orderBy from 'lodash/orderBy';

import { foldBrand } from './foldBrand';
import { normalizeName } from '../text/normalizeName';

/**
 * @typedef {RecognizedItem & {seenIn: number}} Candidate `seenIn` counts distinct photos.
 */

/** Returns the groups in the order of their first members. */
function groupInOrder(values, getKey) {
  const groupsByKey = new Map();
  for (const value of values) {
    const key = getKey(value);
    groupsByKey.set(key, [...(groupsByKey.get(key) ?? []), value]);
  }
  return Array.from(groupsByKey.values());
}

/** A total order, so that the order of the photos decides no tie. */
function sortByConfidence(entries) {
  return orderBy(entries, ['confidence', 'name', (entry) => entry.brand ?? ''], ['desc']);
}

/** Splits the sorted sightings of one name by brand. Brandless ones join the most confident brand. */
function splitByBrand(sightings) {
  const topBrand = sightings.find((sighting) => foldBrand(sighting.brand))?.brand;
  return groupInOrder(sightings, (sighting) => foldBrand(sighting.brand) || foldBrand(topBrand));
}

function buildCandidate(sightings) {
  return {
    name: sightings[0].name,
    brand: sightings.find((sighting) => foldBrand(sighting.brand))?.brand ?? null,
    quantity: Math.max(...sightings.map((sighting) => sighting.quantity)),
    confidence: sightings[0].confidence,
    seenIn: new Set(sightings.map((sighting) => sighting.photoIndex)).size,
  };
}

/**
 * Merges the items of several photos of one bin, so that each item is listed once, with the
 * highest quantity and confidence of any photo.
 *
 * @param {{items: RecognizedItem[]}[]} responses One per photo, in any order.
 * @param {'en'|'es'} locale
 * @returns {Candidate[]} The most confident first.
 */
export function mergeCandidates(responses, locale) {
  const sightings = responses.flatMap(({ items }, photoIndex) =>
    items.map((item) => ({ ...item, photoIndex })),
  );
  const candidates = groupInOrder(sortByConfidence(sightings), ({ name }) =>
    normalizeName(name, locale),
  )
    .flatMap(splitByBrand)
    .map(buildCandidate);
  return sortByConfidence(candidates);
}
