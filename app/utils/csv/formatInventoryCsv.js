import Papa from 'papaparse';

import { escapeFormula } from './formulaEscaping';
import { compareNaturally } from '../text/compareNaturally';

const HEADER = ['Location', 'Shelf', 'Bin', 'Label', 'Item', 'Brand', 'Quantity'];

/** Excel splits columns at semicolons in the regions that write decimals with a comma. */
export function getCsvDelimiter(languageTag) {
  return new Intl.NumberFormat(languageTag).format(1.5).includes(',') ? ';' : ',';
}

const formatText = (text) => escapeFormula(text ?? '');

function listBinRows(bin) {
  const binCells = [bin.code, formatText(bin.labelAlias)];
  if (bin.items.length === 0) return [[...binCells, '', '', '']];
  return bin.items.map(({ name, brand, quantity }) => [
    ...binCells,
    formatText(name),
    formatText(brand),
    quantity,
  ]);
}

function listShelfRows(location, shelf) {
  const shelfCells = [formatText(location.name), formatText(shelf.name)];
  if (shelf.bins.length === 0) return [[...shelfCells, '', '', '', '', '']];
  return [...shelf.bins]
    .sort((a, b) => compareNaturally(a.code, b.code))
    .flatMap(listBinRows)
    .map((cells) => [...shelfCells, ...cells]);
}

/**
 * Returns UTF-8 bytes with a row for each item, empty bin and empty shelf of `locations`. Without
 * the byte order mark, Excel would misread accents.
 */
export function formatInventoryCsv(locations, delimiter = ',') {
  const rows = locations.flatMap((location) =>
    location.shelves.flatMap((shelf) => listShelfRows(location, shelf)),
  );
  const text = Papa.unparse([HEADER, ...rows], { delimiter });
  return new TextEncoder().encode(`${Papa.BYTE_ORDER_MARK}${text}\r\n`);
}
