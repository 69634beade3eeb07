import min from 'lodash/min';
import sortBy from 'lodash/sortBy';
import sumBy from 'lodash/sumBy';

import { findCorrections } from './findCorrections';
import { matchEntries } from './matchEntries';
import { parseQuery } from './parseQuery';
import { findTokens } from './vocabulary';

const MIN_COMPOUND_PART_LENGTH = 3;
const EDIT_COST = 4;
/** People mistype the first letter least, and drop letters more often than they add them. */
const FIRST_LETTER_COST = 2;
const EXTRA_LETTER_COST = 1;

function getCorrectionCost(word, { text, editCount }) {
  const firstLetterCost = text[0] === word[0] ? 0 : FIRST_LETTER_COST;
  const extraLetterCost = text.length < word.length ? EXTRA_LETTER_COST : 0;
  return editCount * EDIT_COST + firstLetterCost + extraLetterCost;
}

/** Returns a Map from each token that `term` may stand for to the cost of that reading. */
function getCostsByToken(vocabulary, term) {
  const costsByToken = new Map(findTokens(vocabulary, term).map((token) => [token, 0]));
  for (const correction of findCorrections(vocabulary, term.word)) {
    const cost = getCorrectionCost(term.word, correction);
    costsByToken.set(correction.token, Math.min(cost, costsByToken.get(correction.token) ?? cost));
  }
  return costsByToken;
}

/** Returns the terms of "light bulb" for "lightbulb" when both are known words, or else `term`. */
function splitCompound({ tokensByWord }, term) {
  const { word } = term;
  const isKnown = (part) => tokensByWord.has(part) || tokensByWord.has(`${part}s`);
  const lastIndex = word.length - MIN_COMPOUND_PART_LENGTH;
  for (let index = MIN_COMPOUND_PART_LENGTH; index <= lastIndex; index += 1) {
    const parts = [word.slice(0, index), word.slice(index)];
    if (parts.every(isKnown)) return parseQuery(parts.join(' '));
  }
  return [term];
}

function matchNearSpellings(searchIndex, terms) {
  const termCosts = terms.map((term) => getCostsByToken(searchIndex.vocabulary, term));
  const tokensByTerm = termCosts.map((costsByToken) => Array.from(costsByToken.keys()));

  return sortBy(matchEntries(searchIndex, tokensByTerm), (entry) => {
    const tokens = entry.tokens.concat(entry.labelTokens);
    return sumBy(termCosts, (costsByToken) => min(tokens.map((token) => costsByToken.get(token))));
  });
}

/** Returns the entries that match once the terms' spelling is corrected, nearest first. */
export function findSuggestions(searchIndex, terms) {
  const entries = matchNearSpellings(searchIndex, terms);
  if (entries.length > 0) return entries;

  const splitTerms = terms.flatMap((term) => splitCompound(searchIndex.vocabulary, term));
  return splitTerms.length > terms.length ? matchNearSpellings(searchIndex, splitTerms) : [];
}
