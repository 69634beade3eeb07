import { joinWords, splitWords } from './splitWords';
import { listIrregularSingulars } from './wordForms';
import { foldText } from '../text/foldText';

const WORD_OR_SEPARATOR = /(?:\d\/(?=\d)|[^\s\p{P}]|['’])+|[\s\p{P}]/gu;

/** Returns the `[start, end]` of the first term in `token`, or null when it matches none. */
function findMatchRange(token, terms) {
  const [word] = splitWords(token);
  if (!word) return null;
  const text = joinWords([word, ...listIrregularSingulars(word)]);
  const term = terms.find(({ substrings }) => substrings.some((part) => text.includes(part)));
  if (!term) return null;

  // Offsets in the folded token apply to the original only when folding kept its length.
  const foldedToken = foldText(token);
  const part = [term.word, ...term.substrings].find((candidate) => foldedToken.includes(candidate));
  if (!part || foldedToken.length !== token.length) return [0, token.length];
  const start = foldedToken.indexOf(part);
  return [start, start + part.length];
}

/**
 * Splits `text` into runs that do or do not match `terms`. A word that matches only by its
 * singular ("Knives" for "knife") is highlighted whole.
 *
 * @param {string} text
 * @param {QueryTerm[]} terms
 * @returns {{text: string, isMatch: boolean}[]}
 */
export function splitHighlights(text, terms) {
  const runs = [];
  function appendRun(runText, isMatch) {
    if (runText === '') return;
    const lastRun = runs.at(-1);
    if (lastRun?.isMatch === isMatch) lastRun.text += runText;
    else runs.push({ text: runText, isMatch });
  }

  for (const token of text.match(WORD_OR_SEPARATOR) ?? []) {
    const [start, end] = findMatchRange(token, terms) ?? [0, 0];
    appendRun(token.slice(0, start), false);
    appendRun(token.slice(start, end), true);
    appendRun(token.slice(end), false);
  }
  return runs;
}
