import partition from 'lodash/partition';

import { findSuggestions } from './findSuggestions';
import { matchEntries } from './matchEntries';
import { parseQuery } from './parseQuery';
import { findTokens } from './vocabulary';

function equalsTerms(tokens, startIndex, terms) {
  return terms.every(({ forms }, index) => forms.has(tokens[startIndex + index].word));
}

/** Whether the query is the entry's whole name, brand, alias or code. */
function isExactMatch({ tokens, nameTokenCount }, terms) {
  const brandTokenCount = tokens.length - nameTokenCount;
  return (
    (nameTokenCount === terms.length && equalsTerms(tokens, 0, terms)) ||
    (brandTokenCount === terms.length && equalsTerms(tokens, nameTokenCount, terms))
  );
}

function rankExactFirst({ tokensByWord }, entries, terms) {
  // A half-typed query has the most matches, and none of them can be exact.
  const isWholeWord = ({ forms }) => Array.from(forms).some((form) => tokensByWord.has(form));
  if (!terms.every(isWholeWord)) return entries;

  const [exactEntries, partialEntries] = partition(entries, (entry) => isExactMatch(entry, terms));
  return exactEntries.concat(partialEntries);
}

/**
 * Returns the items and bins that match every word of `query`: exact matches first, then the most
 * recently updated. When nothing matches, it returns near spellings as suggestions.
 *
 * @param {SearchIndex} searchIndex
 * @param {string} query
 * @returns {{binId: string, itemId: string|null, isSuggestion: boolean}[]} `itemId` is null for a
 *   match on the bin's code or alias.
 */
export function searchInventory(searchIndex, query) {
  const terms = parseQuery(query);
  if (terms.length === 0) return [];

  const { vocabulary } = searchIndex;
  const tokensByTerm = terms.map((term) => findTokens(vocabulary, term));
  const entries = matchEntries(searchIndex, tokensByTerm);
  if (entries.length > 0)
    return rankExactFirst(vocabulary, entries, terms).map(({ result }) => result);
  return findSuggestions(searchIndex, terms).map(({ result }) => ({
    ...result,
    isSuggestion: true,
  }));
}
