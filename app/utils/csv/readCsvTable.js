import Papa from 'papaparse';

import { matchHeader } from './csvLayouts';
import { MAX_CSV_ROW_COUNT } from './csvLimits';
import { createError } from '../errors/createError';

const DELIMITERS = [',', ';', '\t', '|'];
const HEADER_SEARCH_ROW_COUNT = 50;
const HEADER_SEARCH_LENGTH = 100_000;

const isBlankRow = (cells) => cells.every((cell) => cell.trim() === '');

function decodeText(bytes) {
  try {
    return new TextDecoder('utf-8', { fatal: true }).decode(bytes);
  } catch (cause) {
    throw createError('CSV_ENCODING', 'bytes are not UTF-8; save the file as CSV UTF-8', { cause });
  }
}

/** Papa Parse takes a quote after a space as text, which would split `B001, "Screws, brass"`. */
function removeSpacesBeforeQuotes(text, delimiter) {
  const quotedField = '"[^"]*(?:""[^"]*)*"';
  const pattern = `(^|[${delimiter}]) *(${quotedField})(?= *(?:[${delimiter}]|$))`;
  return text.replace(new RegExp(pattern, 'gm'), '$1$2');
}

/** The delimiter is the one that yields a header, so a title above the header cannot mislead. */
function findHeader(text) {
  const leadingText = text.slice(0, HEADER_SEARCH_LENGTH);
  for (const delimiter of DELIMITERS) {
    const options = { delimiter, newline: '\n', preview: HEADER_SEARCH_ROW_COUNT };
    const rows = Papa.parse(removeSpacesBeforeQuotes(leadingText, delimiter), options).data;
    const rowIndex = rows.findIndex(matchHeader);
    if (rowIndex < 0) continue;
    const cells = rows[rowIndex];
    return { ...matchHeader(cells), cells, delimiter, rowNumber: rowIndex + 1 };
  }
  const message = `None of the first ${HEADER_SEARCH_ROW_COUNT} rows has a bin and an item column`;
  throw createError('CSV_NO_HEADER', message);
}

function readRows(text, header) {
  const rows = [];
  let rowNumber = 0;

  function addRow({ data: cells, errors }) {
    rowNumber += 1;
    if (rowNumber <= header.rowNumber) return;
    // After a misplaced quote, the parser cannot tell where the following rows start.
    if (errors.length > 0) {
      const message = `Row ${rowNumber} has a quoting error: ${errors[0].message}`;
      throw createError('CSV_BAD_QUOTE', message, { params: { rowNumber } });
    }
    if (isBlankRow(cells)) return;
    if (rows.length === MAX_CSV_ROW_COUNT) {
      throw createError('CSV_TOO_MANY_ROWS', `The file has more than ${MAX_CSV_ROW_COUNT} rows`);
    }
    rows.push({ rowNumber, cells });
  }

  const { delimiter } = header;
  Papa.parse(removeSpacesBeforeQuotes(text, delimiter), { delimiter, newline: '\n', step: addRow });
  return rows;
}

/**
 * Returns the `header` and the non-blank `rows` below it. Each has its `cells` and the `rowNumber`
 * that a spreadsheet shows.
 */
export function readCsvTable(bytes) {
  // Papa Parse takes one line ending, and a file edited on two systems has both.
  const text = decodeText(bytes).replace(/\r\n?/g, '\n');
  if (text.trim() === '') throw createError('CSV_EMPTY', 'The file has no text');
  const header = findHeader(text);
  return { header, rows: readRows(text, header) };
}
