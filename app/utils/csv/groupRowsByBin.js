import { foldText } from '../text/foldText';

/**
 * A bin as a file describes it.
 *
 * @typedef {object} FileBin
 * @property {string} importKey Identifies the bin within its file.
 * @property {string|null} locationName
 * @property {string|null} shelfName
 * @property {string|null} binCode
 * @property {string|null} labelAlias
 * @property {{name: string, brand: string|null, quantity: number}[]} items
 */

const DETAIL_FIELDS = ['locationName', 'shelfName', 'labelAlias'];

const getDetailsKey = (row) => foldText(DETAIL_FIELDS.map((field) => row[field]).join('\n'));

/** Whether two names are equal but for case and accents, or one of them is not given. */
export function isCompatibleName(a, b) {
  return a === null || b === null || a === b || foldText(a) === foldText(b);
}

/**
 * Returns the FileBins of `rows`. Rows with one code are one bin unless their shelves or aliases
 * disagree, so a sheet may give those once. Rows without a code share a bin when the location,
 * shelf and alias are all equal.
 */
export function groupRowsByBin(rows) {
  const fileBins = [];
  const candidatesByKey = new Map();

  for (const row of rows) {
    const { name, brand, quantity, ...details } = row;
    if (!row.binCode && !row.labelAlias) continue;

    const key = row.binCode ?? getDetailsKey(row);
    if (!candidatesByKey.has(key)) candidatesByKey.set(key, []);
    const candidates = candidatesByKey.get(key);
    let fileBin = candidates.find((candidate) =>
      DETAIL_FIELDS.every((field) => isCompatibleName(candidate[field], row[field])),
    );
    if (!fileBin) {
      fileBin = { ...details, items: [] };
      candidates.push(fileBin);
      fileBins.push(fileBin);
    }
    for (const field of DETAIL_FIELDS) fileBin[field] ??= row[field];
    if (name) fileBin.items.push({ name, brand, quantity });
  }
  return fileBins.map((fileBin) => ({
    ...fileBin,
    importKey: `${fileBin.binCode ?? ''}\n${getDetailsKey(fileBin)}`,
  }));
}
