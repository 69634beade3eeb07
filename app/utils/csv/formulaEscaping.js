// A spreadsheet evaluates a cell that starts with =, +, - or @, unless an apostrophe precedes it.
// Text that already starts with such an apostrophe gets one more, so unescaping is exact.
const NEEDS_ESCAPE_PATTERN = /^'*[=+\-@]/;
const ESCAPED_PATTERN = /^'+[=+\-@]/;

export function escapeFormula(text) {
  return NEEDS_ESCAPE_PATTERN.test(text) ? `'${text}` : text;
}

export function unescapeFormula(text) {
  return ESCAPED_PATTERN.test(text) ? text.slice(1) : text;
}
