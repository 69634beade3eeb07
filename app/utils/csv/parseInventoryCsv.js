import mapValues from 'lodash/mapValues';

import { convertEntry } from './convertEntry';
import { normalizeHeader } from './csvLayouts';
import { requireCsvSize } from './csvLimits';
import { unescapeFormula } from './formulaEscaping';
import { readCsvTable } from './readCsvTable';
import { createError } from '../errors/createError';
import { collapseWhitespace } from '../text/collapseWhitespace';

/**
 * An item; or, with a null `name` and `quantity`, an empty bin or an empty shelf. A value that the
 * file does not give is null.
 *
 * @typedef {object} CsvRow
 * @property {string|null} locationName
 * @property {string|null} shelfName
 * @property {string|null} binCode
 * @property {string|null} labelAlias
 * @property {string|null} name
 * @property {string|null} brand
 * @property {number|null} quantity
 *
 * @typedef {object} CsvWarning
 * @property {number} rowNumber As a spreadsheet shows it.
 * @property {string} code The row is kept for SHORTENED and UNUSED_LABEL. It is skipped for
 *   MISSING_BIN, MISSING_ITEM, UNREADABLE_BIN, INVALID_QUANTITY and EXTRA_CELLS. UNREAD_COLUMNS
 *   is about the header.
 * @property {string|null} value The text concerned.
 */

// Control characters and the zero-width space, which pasted text carries unseen.
const INVISIBLE_PATTERN = /[\u0000-\u0008\u000e-\u001f\u007f\u200b]/g;

function cleanCell(cell) {
  if (!cell) return '';
  return unescapeFormula(collapseWhitespace(cell.replace(INVISIBLE_PATTERN, '').normalize('NFC')));
}

function requireDistinctColumns({ cells, indexByField }) {
  const headers = cells.map(normalizeHeader);
  const index = Object.values(indexByField).find(
    (columnIndex) => headers.lastIndexOf(headers[columnIndex]) > columnIndex,
  );
  if (index === undefined) return;
  const params = { column: cleanCell(cells[index]) };
  throw createError('CSV_DUPLICATE_COLUMN', `Column ${params.column} occurs twice`, { params });
}

function listHeaderWarnings({ cells, indexByField, layout, rowNumber }) {
  const readIndexes = Object.values(indexByField);
  const unreadHeaders = cells
    .map(cleanCell)
    .filter((cell, index) => cell && !readIndexes.includes(index));
  if (!layout.reportsUnreadColumns || unreadHeaders.length === 0) return [];
  return [{ rowNumber, code: 'UNREAD_COLUMNS', value: unreadHeaders.join(', ') }];
}

function readEntries({ header, rows }) {
  const isRepeatedHeader = ({ cells }) =>
    header.cells.every((cell, index) => cells[index] === cell);
  return rows
    .filter((row) => !isRepeatedHeader(row))
    .map(({ rowNumber, cells }) => ({
      rowNumber,
      // An unquoted delimiter inside a name shifts every cell after it.
      hasExtraCells: cells.slice(header.cells.length).some((cell) => cell.trim() !== ''),
      entry: header.layout.buildEntry(
        mapValues(header.indexByField, (index) => cleanCell(cells[index])),
      ),
    }));
}

/** A Sortly folder that holds something appears in its contents' paths. Any other is an empty bin. */
function omitOccupiedFolders(entryRows) {
  if (!entryRows.some(({ entry }) => entry.isFolder)) return entryRows;
  const occupiedPaths = new Set();
  for (const { entry } of entryRows) {
    const parentPath = entry.isFolder ? entry.path.slice(0, -1) : entry.path;
    parentPath.forEach((_, index) => occupiedPaths.add(parentPath.slice(0, index + 1).join('\n')));
  }
  return entryRows.filter(
    ({ entry }) => !entry.isFolder || !occupiedPaths.has(entry.path.join('\n')),
  );
}

/**
 * Reads the app's export, a sheet made by hand, or an export of Homebox, OpenBin or Sortly. Throws
 * CSV_TOO_LARGE, CSV_TOO_MANY_ROWS, CSV_ENCODING, CSV_EMPTY, CSV_NO_HEADER, CSV_DUPLICATE_COLUMN
 * or CSV_BAD_QUOTE.
 *
 * @param {Uint8Array} bytes
 * @returns {{rows: CsvRow[], warnings: CsvWarning[]}}
 */
export function parseInventoryCsv(bytes) {
  requireCsvSize(bytes.byteLength);
  const table = readCsvTable(bytes);
  requireDistinctColumns(table.header);

  const rows = [];
  const warnings = listHeaderWarnings(table.header);
  for (const { rowNumber, hasExtraCells, entry } of omitOccupiedFolders(readEntries(table))) {
    if (hasExtraCells) {
      warnings.push({ rowNumber, code: 'EXTRA_CELLS', value: null });
      continue;
    }
    const result = convertEntry(entry, table.header.delimiter);
    if (result.row) rows.push(result.row);
    for (const warning of result.warnings) warnings.push({ rowNumber, ...warning });
  }
  return { rows, warnings };
}
