import { foldText } from '../text/foldText';

const APOSTROPHES = /['’]/g;
const WORD = /(?:\d\/(?=\d)|[^\s\p{P}])+/gu;

/**
 * Returns the folded words of `text`. "Kid’s T-shirt" is `['kids', 't', 'shirt']`. A fraction is
 * one word, since its digits alone would match most sizes.
 */
export function splitWords(text) {
  return foldText(text).replace(APOSTROPHES, '').match(WORD) ?? [];
}

/** Joins words with a space on both sides of each, so a substring can be anchored to a word. */
export function joinWords(words) {
  return ` ${words.join(' ')} `;
}
