import { buildLabelSheetHtml } from './buildLabelSheetHtml';

// test/e2e/labelPdf.spec.js checks the geometry and the QR codes on the printed PDF.

const buildHtml = (label, options) =>
  buildLabelSheetHtml({
    labels: [{ code: 'B014', labelAlias: null, url: 'lidless://bin/1', ...label }],
    paperSize: 'letter',
    ...options,
  });

const listTexts = (html) =>
  Array.from(html.matchAll(/<text[^>]*>(.*?)<\/text>/g), (match) => match[1]);

test('prints only the code of a bin without an alias', () => {
  expect(listTexts(buildHtml())).toEqual(['B014']);
});

test('escapes markup in an alias', () => {
  const html = buildHtml({ labelAlias: '<B>"A" & B' });
  expect(listTexts(html)).toEqual(['B014', '&lt;B&gt;&quot;A&quot; &amp; B']);
});

test('wraps a long alias onto two lines', () => {
  const html = buildHtml({ labelAlias: 'WINTER DECORATIONS AND LIGHTS' });
  expect(listTexts(html)).toEqual(['B014', 'WINTER DECORATIONS', 'AND LIGHTS']);
});

test('draws no cut lines by default', () => {
  expect(buildHtml()).not.toContain('<rect');
});

test('rejects an unknown paperSize', () => {
  expect(() => buildHtml({}, { paperSize: 'legal' })).toThrow('paperSize legal');
});
