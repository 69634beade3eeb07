import { joinWords } from './splitWords';
import { listIrregularSingulars } from './wordForms';

/**
 * @typedef {object} Token A distinct word of the inventory, and where it occurs.
 * @property {string} word
 * @property {string} text The word and its irregular singulars (see joinWords).
 * @property {number[]} entryIds The entries that hold the word themselves.
 * @property {number[]} labelledEntryIds The items whose bin has the word in its label.
 *
 * @typedef {object} Vocabulary
 * @property {Token[]} tokens
 * @property {Map<string, Token>} tokensByWord
 * @property {{text: string, letterMask: number, token: Token}[][]} spellingsByLength What a
 *   misspelled word is compared with: each word without digits, and its singulars.
 * @property {number} entryIdCount The number of entry ids given out so far.
 */

const DIGIT = /\d/;

/** Codes and sizes are never corrected: B015 is not B014. */
export function isCorrectable(word) {
  return !DIGIT.test(word);
}

/** Returns one bit for each distinct letter. The shift count wraps at 32. */
export function getLetterMask(text) {
  let mask = 0;
  for (let index = 0; index < text.length; index += 1) mask |= 1 << text.charCodeAt(index);
  return mask;
}

/** @returns {Vocabulary} */
export function createVocabulary() {
  return { tokens: [], tokensByWord: new Map(), spellingsByLength: [], entryIdCount: 0 };
}

function addToken({ tokens, tokensByWord, spellingsByLength }, word) {
  const forms = [word, ...listIrregularSingulars(word)];
  const token = { word, text: joinWords(forms), entryIds: [], labelledEntryIds: [] };
  tokens.push(token);
  tokensByWord.set(word, token);
  if (!isCorrectable(word)) return token;

  const regularSingulars = word.endsWith('s') ? [word.slice(0, -1)] : [];
  for (const text of [...forms, ...regularSingulars]) {
    spellingsByLength[text.length] ??= [];
    spellingsByLength[text.length].push({ text, letterMask: getLetterMask(text), token });
  }
  return token;
}

export function getOrAddToken(vocabulary, word) {
  return vocabulary.tokensByWord.get(word) ?? addToken(vocabulary, word);
}

/** Returns the tokens that `term` matches. */
export function findTokens({ tokens }, { substrings }) {
  const matches = [];
  for (const substring of substrings) {
    for (let index = 0; index < tokens.length; index += 1) {
      if (tokens[index].text.includes(substring)) matches.push(tokens[index]);
    }
  }
  return matches;
}
