import { MAX_QUANTITY } from '../records/limits';

const UNIT_PATTERN = /^[x×+] ?| ?(?:[x×]|pcs?|units?|uds?|unidad(?:es)?)\.?$/gi;
const WHOLE_NUMBER_PATTERN = /^(\d+)(?:[.,](?:0{1,2}|0{4,}))?$/;

// "1,000" and "1.000" each have two readings. Only the delimiter tells which one the file uses.
const GROUPED_PATTERN_BY_DELIMITER = {
  ',': /^(\d)[, ](\d{3})(?:\.0+)?$/,
  ';': /^(\d)[. ](\d{3})(?:,0+)?$/,
};
const SPACE_GROUPED_PATTERN = /^(\d) (\d{3})$/;

/** Returns 1 for an empty cell, and null unless `text` is a whole number within the limit. */
export function parseQuantity(text, delimiter) {
  if (text === '') return 1;
  const numberText = text.replace(UNIT_PATTERN, '');
  const groupedPattern = GROUPED_PATTERN_BY_DELIMITER[delimiter] ?? SPACE_GROUPED_PATTERN;
  const match = WHOLE_NUMBER_PATTERN.exec(numberText) ?? groupedPattern.exec(numberText);
  if (!match) return null;
  const quantity = Number(match.slice(1).join(''));
  return quantity >= 1 && quantity <= MAX_QUANTITY ? quantity : null;
}
