import clamp from 'lodash/clamp';
import upperFirst from 'lodash/upperFirst';

import { MAX_BRAND_LENGTH, MAX_ITEM_NAME_LENGTH, MAX_QUANTITY } from '../records/limits';
import { collapseWhitespace } from '../text/collapseWhitespace';
import { foldText } from '../text/foldText';
import { hasLetterOrDigit } from '../text/hasLetterOrDigit';
import { truncateText } from '../text/truncateText';

/** An item that the model named without rating it is listed as checked. */
const DEFAULT_CONFIDENCE = 0.5;

const PLACEHOLDER =
  /^(none|null|n\/a|unknown|generic|no brand|ningun[oa]|desconocid[oa]|generic[oa]|sin marca)$/;
const NUMBER_WORDS = [
  'one two three four five six seven eight nine ten eleven twelve'.split(' '),
  'uno dos tres cuatro cinco seis siete ocho nueve diez once doce'.split(' '),
];
const CONFIDENCE_BY_WORD = new Map(
  Object.entries({ high: 0.9, alta: 0.9, medium: 0.6, media: 0.6, low: 0.3, baja: 0.3 }),
);

const toText = (value) => (['string', 'number'].includes(typeof value) ? String(value) : '');

function truncateAtSpace(text, maxLength) {
  if (text.length <= maxLength) return text;
  const lastSpaceIndex = text.lastIndexOf(' ', maxLength);
  if (lastSpaceIndex > 0) return text.slice(0, lastSpaceIndex);
  return truncateText(text, maxLength);
}

/** Returns null for a placeholder such as "-" or "unknown". */
function sanitizeText(value, maxLength) {
  const text = collapseWhitespace(toText(value).replace(/[\p{Cc}*`]/gu, ' '))
    .replace(/^"(.*)"$/, '$1')
    .normalize('NFC');
  const truncatedText = truncateAtSpace(text, maxLength).trim();
  const isMeaningful = hasLetterOrDigit(truncatedText) && !PLACEHOLDER.test(foldText(text));
  return isMeaningful ? truncatedText : null;
}

/** A vague amount ("a few") is 1, which the user can raise; it is not worth a guess. */
function parseQuantity(value) {
  const text = foldText(toText(value)).replace(/(\d)[,.](\d{3})\b/g, '$1$2');
  const digits = text.match(/-?\d+/)?.[0];
  if (digits) return clamp(Number(digits), 1, MAX_QUANTITY);
  const [firstWord] = text.trim().split(' ');
  return Math.max(1, ...NUMBER_WORDS.map((words) => words.indexOf(firstWord) + 1));
}

function parseConfidence(value) {
  const text = foldText(toText(value)).trim().replace(',', '.');
  const number = Number.parseFloat(text);
  // "0." is a value that the end of the output cut off.
  if (Number.isNaN(number) || text === '0.')
    return CONFIDENCE_BY_WORD.get(text) ?? DEFAULT_CONFIDENCE;
  const isPercentage = text.includes('%') || number >= 2;
  return clamp(isPercentage ? number / 100 : number, 0, 1);
}

/** Turns a model's untrusted fields into a RecognizedItem, or null when it has no usable name. */
export function sanitizeItem(fields) {
  const name = sanitizeText(
    upperFirst(toText(fields.name).replace(/^[\s*`]+/, '')),
    MAX_ITEM_NAME_LENGTH,
  );
  if (!name) return null;
  return {
    name,
    brand: sanitizeText(fields.brand, MAX_BRAND_LENGTH),
    quantity: parseQuantity(fields.quantity),
    confidence: parseConfidence(fields.confidence),
  };
}
