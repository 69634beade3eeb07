import { foldText } from '../text/foldText';

const END_PUNCTUATION = /^[^\p{L}\p{N}]+|[^\p{L}\p{N}]+$/gu;
// A keyboard types ’ where text recognition reads ', or misses it.
const SPACES_AND_APOSTROPHES = /[\s'’‘]+/g;
const ALPHANUMERIC_ASCII = /^[a-z\d]*$/i;
const CONFUSABLE_LETTERS = /[odqilzsgb]/g;
const DIGITS_BY_LETTER = { o: 0, d: 0, q: 0, i: 1, l: 1, z: 2, s: 5, g: 6, b: 8 };

/** Returns `text` without case, accents, spacing, apostrophes or punctuation at its ends. */
export function getLabelKey(text) {
  if (ALPHANUMERIC_ASCII.test(text)) return text.toLowerCase();
  return foldText(text).replace(END_PUNCTUATION, '').replace(SPACES_AND_APOSTROPHES, '');
}

/** Replaces each letter that resembles a digit, so that a key and its misreadings are equal. */
export function getConfusionKey(key) {
  return key.replace(CONFUSABLE_LETTERS, (letter) => DIGITS_BY_LETTER[letter]);
}

const isDigit = (character) => character >= '0' && character <= '9';

/**
 * Whether two keys with one confusion key differ only where one has a digit. A letter for another
 * letter makes another word: MAIL is not MALL.
 */
export function differsOnlyByDigits(key, otherKey) {
  return key
    .split('')
    .every(
      (character, index) =>
        character === otherKey[index] || isDigit(character) || isDigit(otherKey[index]),
    );
}
