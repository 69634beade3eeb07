import { parseQuery } from './parseQuery';
import { splitHighlights } from './splitHighlights';

function markMatches(text, query) {
  return splitHighlights(text, parseQuery(query))
    .map((run) => (run.isMatch ? `[${run.text}]` : run.text))
    .join('');
}

test.each([
  ['Flashlight', 'light', 'Flash[light]'],
  ['String lights', 'light', 'String [light]s'],
  ['Extension cord, orange', 'orange cord', 'Extension [cord], [orange]'],
  ['Étagère', 'etag', '[Étag]ère'],
  ['Steak knives', 'knife', 'Steak [knives]'],
  ['Kid’s boots', 'kids', '[Kid]’s boots'],
  ['Bolts 1/2 x 2', '1/2', 'Bolts [1/2] x 2'],
  ['Rope', 'tent', 'Rope'],
])('highlights "%s" for "%s" as "%s"', (text, query, expected) => {
  expect(markMatches(text, query)).toBe(expected);
});
