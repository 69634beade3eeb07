// plugins/withSystemSearch.js writes this link into the launcher shortcut and the App Action.
const FIND_LINK_PATTERN = /^lidless:\/{2,3}find\/?(?:\?([^#]*))?(?:#.*)?$/i;
const QUERY_PARAMETER_PATTERN = /(?:^|&)q=([^&]*)/;

function decodeQuery(encodedQuery) {
  const spacedQuery = encodedQuery.replace(/\+/g, ' ');
  try {
    return decodeURIComponent(spacedQuery);
  } catch {
    // A stray "%" was never encoded, so it is part of the text.
    return spacedQuery;
  }
}

/** Returns `{ query }` for `lidless://find?q=…`, with '' when `q` is absent, or null for any other URL. */
export function parseFindLink(url) {
  const match = FIND_LINK_PATTERN.exec(url ?? '');
  if (!match) return null;
  const [, encodedQuery = ''] = QUERY_PARAMETER_PATTERN.exec(match[1] ?? '') ?? [];
  return { query: decodeQuery(encodedQuery).trim() };
}
