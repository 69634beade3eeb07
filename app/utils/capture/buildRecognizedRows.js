import { findSameItem } from './findSameItem';
import { foldBrand } from './foldBrand';
import { normalizeName } from '../text/normalizeName';

const MIN_CHECKED_CONFIDENCE = 0.5;

/**
 * An EditorRow (see hooks/useItemEditor.js) with what recognition says about it.
 *
 * @typedef {EditorRow & {seenIn: number, isUncertain: boolean, savedQuantity?: number}} ReviewRow
 */

function buildSavedRow({ id, name, brand, quantity, source }) {
  return {
    key: id,
    id,
    name,
    brand,
    quantity,
    savedQuantity: quantity,
    source,
    seenIn: 0,
    isUncertain: false,
  };
}

function buildCandidateRow({ name, brand, quantity, confidence, seenIn }, locale) {
  const key = `${normalizeName(name, locale)}|${foldBrand(brand)}`;
  const isUncertain = confidence < MIN_CHECKED_CONFIDENCE;
  return {
    key,
    name,
    brand,
    quantity,
    source: 'recognized',
    seenIn,
    isUncertain,
    isChecked: !isUncertain,
  };
}

/** A saved row has no checkbox to decline a change with, so an uncertain candidate changes nothing. */
function mergeIntoSavedRow(row, candidate) {
  if (candidate.confidence < MIN_CHECKED_CONFIDENCE) return row;
  return {
    ...row,
    brand: row.brand ?? candidate.brand,
    quantity: Math.max(row.quantity, candidate.quantity),
    seenIn: Math.max(row.seenIn, candidate.seenIn),
  };
}

/**
 * Returns Review's rows before the user's edits: the new `candidates`, then the bin's `savedItems`.
 * A candidate that matches a saved item merges into it, and never renames it or lowers its quantity.
 *
 * @returns {ReviewRow[]}
 */
export function buildRecognizedRows({ savedItems, candidates, locale }) {
  const savedRows = savedItems.map(buildSavedRow);
  const candidateRows = [];
  for (const candidate of candidates) {
    const savedRow = findSameItem(savedRows, candidate, locale);
    if (savedRow) savedRows[savedRows.indexOf(savedRow)] = mergeIntoSavedRow(savedRow, candidate);
    else candidateRows.push(buildCandidateRow(candidate, locale));
  }
  return [...candidateRows, ...savedRows];
}
