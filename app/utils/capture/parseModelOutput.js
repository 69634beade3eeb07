import attempt from 'lodash/attempt';
import isError from 'lodash/isError';

import { sanitizeItem } from './sanitizeItem';

/** A small model can fall into a loop and repeat itself until its token limit. */
const MAX_ITEM_COUNT = 60;
const MAX_UNMARKED_WORD_COUNT = 4;

const INNERMOST_JSON_OBJECT = /\{[^{}]*\}/g;
const LIST_MARKER = /^(?:[-*•]|\d+[.)])\s+/;
const HEADER_ROW = /(?:name|nombre|item|objeto)\W*\|\W*(?:brand|marca)\b/i;
const PROSE_OR_CODE = /[.:!?]\**$|^#|[{}[\]`]/;
const LEADING_QUANTITY = /^(\d+)\s*[x×]\s+(\D.*)$/i;
const TRAILING_QUANTITY = /^(.+?)\s*(?:\([x×]?\s*(\d+)\)|\s[x×]\s?(\d+)|:\s*(\d+))$/i;

/** Takes each complete object, so JSON that was cut off still gives the items before the cut. */
function parseJsonObjects(output) {
  return (output.match(INNERMOST_JSON_OBJECT) ?? [])
    .map((json) => attempt(JSON.parse, json))
    .filter((fields) => !isError(fields));
}

function parseTableRows(lines) {
  return lines
    .filter((line) => line.includes('|') && !HEADER_ROW.test(line))
    .map((line) => {
      const cells = line.replace(LIST_MARKER, '').replace(/^\|/, '').split('|');
      const [name, ...values] = cells.map((cell) => cell.trim());
      // The model sometimes leaves out the brand's column instead of writing a dash.
      const isBrandOmitted = values.filter(Boolean).length < 3 && /^\d+$/.test(values[0]);
      const [brand, quantity, confidence] = isBrandOmitted ? [null, ...values] : values;
      return { name, brand, quantity, confidence };
    });
}

function parseListEntry(entry) {
  const leading = entry.match(LEADING_QUANTITY);
  if (leading) return { name: leading[2], quantity: leading[1] };
  const trailing = entry.match(TRAILING_QUANTITY);
  if (trailing) return { name: trailing[1], quantity: trailing.slice(2).find(Boolean) };
  return { name: entry };
}

function parseMarkedList(lines) {
  return lines
    .filter((line) => LIST_MARKER.test(line))
    .map((line) => parseListEntry(line.replace(LIST_MARKER, '')));
}

function parseUnmarkedList(lines) {
  return lines
    .filter((line) => line.split(' ').length <= MAX_UNMARKED_WORD_COUNT)
    .filter((line) => !PROSE_OR_CODE.test(line) && !line.includes('|'))
    .map(parseListEntry);
}

/**
 * Returns the RecognizedItems in a model's answer. The prompt asks for lines of
 * `name | brand | quantity | confidence`, but models also answer with JSON or a plain list, and put
 * prose around it. The first form that gives any item is used.
 */
export function parseModelOutput(output) {
  const lines = output.split('\n').map((line) => line.trim());
  const items = [
    parseJsonObjects(output),
    parseTableRows(lines),
    parseMarkedList(lines),
    parseUnmarkedList(lines),
  ]
    .map((entries) => entries.map(sanitizeItem).filter(Boolean))
    .find((candidates) => candidates.length > 0);
  return (items ?? []).slice(0, MAX_ITEM_COUNT);
}
