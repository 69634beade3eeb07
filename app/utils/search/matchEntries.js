import minBy from 'lodash/minBy';
import sumBy from 'lodash/sumBy';

/** A one-letter query runs these loops over thousands of ids, so they call no function. */
function listEntries({ sortedEntries, ranksById }, entryIds) {
  const ranks = new Uint32Array(entryIds.length);
  for (let index = 0; index < ranks.length; index += 1) ranks[index] = ranksById[entryIds[index]];
  ranks.sort();

  const entries = [];
  let previousRank = 0;
  for (let index = 0; index < ranks.length; index += 1) {
    if (ranks[index] === previousRank) continue;
    previousRank = ranks[index];
    entries.push(sortedEntries[previousRank - 1]);
  }
  return entries;
}

function countOccurrences(tokens) {
  return sumBy(tokens, (token) => token.entryIds.length + token.labelledEntryIds.length);
}

/**
 * Returns the entries that hold a token of every query term, most recently updated first. An item
 * may take some terms from its bin's label, but not all: a query for a label alone finds the bin,
 * not each item in it.
 *
 * @param {SearchIndex} searchIndex
 * @param {Token[][]} tokensByTerm
 */
export function matchEntries(searchIndex, tokensByTerm) {
  const rarestTokens = minBy(tokensByTerm, countOccurrences);
  const ownIds = [].concat(...rarestTokens.map((token) => token.entryIds));
  if (tokensByTerm.length === 1) return listEntries(searchIndex, ownIds);

  const candidateIds = ownIds.concat(...rarestTokens.map((token) => token.labelledEntryIds));
  const termTests = tokensByTerm.map((tokens) => {
    const tokenSet = new Set(tokens);
    return (token) => tokenSet.has(token);
  });
  return listEntries(searchIndex, candidateIds).filter(
    ({ tokens, labelTokens }) =>
      termTests.every((isMatch) => tokens.some(isMatch) || labelTokens.some(isMatch)) &&
      termTests.some((isMatch) => tokens.some(isMatch)),
  );
}
