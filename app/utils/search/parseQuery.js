import uniq from 'lodash/uniq';

import { splitWords } from './splitWords';
import { listPartialPluralSingulars, listPlurals, listSingulars } from './wordForms';
import { isBinCode } from '../bins/binCodes';
import { MAX_QUERY_LENGTH } from '../records/limits';
import { singularizeEnglish } from '../text/singularize';

/**
 * One word of a query.
 *
 * @typedef {object} QueryTerm
 * @property {string} word
 * @property {string[]} substrings The term matches a text (see joinWords) that holds any of these.
 * @property {Set<string>} forms The whole words that equal it, in the singular or the plural.
 */

const MIN_STEM_LENGTH = 3;
const MIN_SUFFIX_LENGTH = 4;

/** A guessed singular must end a word, and a short one must be the whole word. */
function anchorSingular(singular) {
  return singular.length < MIN_SUFFIX_LENGTH ? ` ${singular} ` : `${singular} `;
}

function listSubstrings(word) {
  // B100 is a prefix of B1000, which is another bin.
  if (isBinCode(word.toUpperCase())) return [`${word} `];

  const englishSingular = singularizeEnglish(word);
  const isStem = englishSingular.length >= MIN_STEM_LENGTH && word.startsWith(englishSingular);
  const stem = isStem ? englishSingular : word;
  const singulars = uniq([...listSingulars(word), ...listPartialPluralSingulars(word)]);
  return [stem, ...singulars.filter((singular) => !singular.includes(stem)).map(anchorSingular)];
}

/** @returns {QueryTerm[]} */
export function parseQuery(query) {
  return splitWords(query.slice(0, MAX_QUERY_LENGTH)).map((word) => ({
    word,
    substrings: listSubstrings(word),
    forms: new Set([word, ...listSingulars(word), ...listPlurals(word)]),
  }));
}
