import { createLabelIndex, matchLabel } from './labelIndex';
import { buildPeekBin } from '../../../test/support/buildPeekScene';
import { buildBinLink } from '../links/binLinks';

const BINS = [
  { code: 'B014' },
  { code: 'B054' },
  { code: 'B055' },
  { code: 'B002', labelAlias: 'XMAS' },
  { code: 'B004', labelAlias: 'XMAS' },
  { code: 'B005', labelAlias: '27' },
  { code: 'B006', labelAlias: 'TOYS' },
  { code: 'B007', labelAlias: 'BEBÉ Y NIÑOS' },
  { code: 'B008', labelAlias: 'MAIL' },
  { code: 'B009', labelAlias: 'BOX 5' },
  { code: 'B010', labelAlias: 'BOX S' },
  { code: 'B011', labelAlias: 'DAD’S TOOLS' },
].map(buildPeekBin);
const labelIndex = createLabelIndex(BINS);

function matchCodes(text, type = 'text') {
  const binIds = matchLabel(labelIndex, { type, text });
  return binIds.map((binId) => BINS.find((bin) => bin.id === binId).code);
}

test('matches a QR code to its bin', () => {
  expect(matchCodes(buildBinLink(BINS[0].id), 'qr')).toEqual(['B014']);
});

test.each([
  ['a Wi-Fi QR', 'WIFI:T:WPA;S:Garage;P:secret;;'],
  ['a product barcode', '4006381333931'],
  ['a QR that spells a bin code', 'B014'],
  ['the link of an unknown bin', buildBinLink(buildPeekBin().id)],
  ['a malformed link', 'lidless://bin/%'],
])('ignores %s', (_, text) => {
  expect(matchCodes(text, 'qr')).toEqual([]);
});

test.each([
  ['case', 'b014', 'B014'],
  ['spacing', ' B 014 ', 'B014'],
  ['punctuation at the ends', '“TOYS”.', 'B006'],
  ['accents', 'bebe y ninos', 'B007'],
  ['a line break', 'BEBÉ\nY NIÑOS', 'B007'],
])('ignores %s', (_, text, expectedCode) => {
  expect(matchCodes(text)).toEqual([expectedCode]);
});

test('returns every bin that shares an alias', () => {
  expect(matchCodes('xmas')).toEqual(['B002', 'B004']);
});

test.each(['27 GAL', 'OLD TOYS', '', '--'])('matches only a whole line, not "%s"', (text) => {
  expect(matchCodes(text)).toEqual([]);
});

test.each([
  ['8014', ['B014']],
  ['BO14', ['B014']],
  ['B0l4', ['B014']],
  ['B0S4', ['B054']],
  ['XMA5', ['B002', 'B004']],
  ['T0Y5', ['B006']],
])('corrects the OCR confusion in %s', (text, expectedCodes) => {
  expect(matchCodes(text)).toEqual(expectedCodes);
});

test.each(['B015', 'BOYS', 'MALL', 'BOSS'])('does not take %s for a similar label', (text) => {
  expect(matchCodes(text)).toEqual([]);
});

test('prefers an exact reading to a corrected one', () => {
  expect(matchCodes('BOX S')).toEqual(['B010']);
});

test('makes no correction that two labels fit', () => {
  expect(matchCodes('B0X 5')).toEqual([]);
});

test.each(["DAD'S TOOLS", 'DADS TOOLS'])(
  'matches %s to an alias typed with a curly apostrophe',
  (text) => {
    expect(matchCodes(text)).toEqual(['B011']);
  },
);
