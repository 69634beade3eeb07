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

/** Splits the sorted occurrences of one name by brand. Brandless ones join the most confident brand. */
function splitByBrand(occurrences) {
  const topBrand = occurrences.find((occurrence) => foldBrand(occurrence.brand))?.brand;
  return groupInOrder(
    occurrences,
    (occurrence) => foldBrand(occurrence.brand) || foldBrand(topBrand),
  );
}

function buildCandidate(occurrences) {
  return {
    name: occurrences[0].name,
    brand: occurrences.find((occurrence) => foldBrand(occurrence.brand))?.brand ?? null,
    quantity: Math.max(...occurrences.map((occurrence) => occurrence.quantity)),
    confidence: occurrences[0].confidence,
    seenIn: new Set(occurrences.map((occurrence) => occurrence.photoIndex)).size,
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
  const occurrences = responses.flatMap(({ items }, photoIndex) =>
    items.map((item) => ({ ...item, photoIndex })),
  );
  const candidates = groupInOrder(sortByConfidence(occurrences), ({ name }) =>
    normalizeName(name, locale),
  )
    .flatMap(splitByBrand)
    .map(buildCandidate);
  return sortByConfidence(candidates);
}
