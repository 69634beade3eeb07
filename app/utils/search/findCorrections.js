import getEditDistance from 'damerau-levenshtein';

import { getLetterMask, isCorrectable } from './vocabulary';

const MAX_EDIT_COUNT = 2;

/** Two edits turn one short word into too many others. */
function getMaxEditCount(word) {
  if (!isCorrectable(word)) return 0;
  return Math.min(word.length - 2, MAX_EDIT_COUNT);
}

function hasMoreBitsThan(mask, bitCount) {
  let remainingMask = mask;
  for (let index = 0; index < bitCount; index += 1) remainingMask &= remainingMask - 1;
  return remainingMask !== 0;
}

/**
 * Returns the spellings that could be within `maxEditCount` of `word`, by their letters alone. An
 * edit that lengthens a word removes no letter, and one that shortens it adds none.
 */
function listCandidates({ spellingsByLength }, word, maxEditCount) {
  const wordMask = getLetterMask(word);
  const candidates = [];
  for (let lengthChange = -maxEditCount; lengthChange <= maxEditCount; lengthChange += 1) {
    const maxRemovedCount = maxEditCount - Math.max(lengthChange, 0);
    const maxAddedCount = maxEditCount + Math.min(lengthChange, 0);
    for (const spelling of spellingsByLength[word.length + lengthChange] ?? []) {
      if (hasMoreBitsThan(wordMask & ~spelling.letterMask, maxRemovedCount)) continue;
      if (hasMoreBitsThan(spelling.letterMask & ~wordMask, maxAddedCount)) continue;
      candidates.push(spelling);
    }
  }
  return candidates;
}

/** Counts the letters of `word` that `text` lacks within `maxShift` of their index. */
function countMisplacedLetters(word, text, maxShift) {
  let misplacedCount = 0;
  for (let index = 0; index < word.length; index += 1) {
    const textIndex = text.indexOf(word[index], index - maxShift);
    if (textIndex === -1 || textIndex > index + maxShift) misplacedCount += 1;
  }
  return misplacedCount;
}

/** Returns `{ token, text, editCount }` for each spelling in the vocabulary that is near `word`. */
export function findCorrections(vocabulary, word) {
  const maxEditCount = getMaxEditCount(word);
  if (maxEditCount <= 0) return [];
  // The edit distance is slow, so two cheaper lower bounds of it reject most spellings first.
  return listCandidates(vocabulary, word, maxEditCount)
    .filter(({ text }) => countMisplacedLetters(word, text, maxEditCount) <= maxEditCount)
    .map(({ token, text }) => ({ token, text, editCount: getEditDistance(word, text).steps }))
    .filter(({ editCount }) => editCount <= maxEditCount);
}
