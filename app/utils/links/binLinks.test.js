import fc from 'fast-check';

import { buildBinLink, buildTagLink, parseBinLink } from './binLinks';

const BIN_ID = '3f2b8c1e-7a4d-4e9b-b6f0-5c1d2e3a4b5c';

test('builds the QR text with an uppercase id', () => {
  expect(buildBinLink(BIN_ID)).toBe('lidless://bin/3F2B8C1E-7A4D-4E9B-B6F0-5C1D2E3A4B5C');
});

test('builds the QR text as the tag link when linkHost is null', () => {
  expect(buildTagLink(BIN_ID, null)).toBe(buildBinLink(BIN_ID));
});

test('builds an https tag link with the id in the fragment when linkHost is set', () => {
  expect(buildTagLink(BIN_ID, 'bins.example.com')).toBe(
    'https://bins.example.com/bin#3F2B8C1E-7A4D-4E9B-B6F0-5C1D2E3A4B5C',
  );
});

// The first two are on printed labels and written tags, so these literals must always parse.
test.each([
  'lidless://bin/3F2B8C1E-7A4D-4E9B-B6F0-5C1D2E3A4B5C',
  'https://bins.example.com/bin#3F2B8C1E-7A4D-4E9B-B6F0-5C1D2E3A4B5C',
  `lidless://bin/${BIN_ID}`,
  `LIDLESS://BIN/${BIN_ID}`,
  `lidless:///bin/${BIN_ID}`,
  `lidless://bin/${BIN_ID}/?source=search`,
  ` lidless://bin/${BIN_ID}\n`,
  `https://another.example.org/bin/#${BIN_ID}`,
])('parses the lowercase id from %j', (url) => {
  expect(parseBinLink(url)).toEqual({ binId: BIN_ID });
});

test.each([
  'lidless://bin',
  'lidless://bin/',
  'lidless://bin/B014',
  'lidless://bin/%E0%A4%A',
  `lidless://bin/${BIN_ID.slice(0, -1)}`,
  `lidless://bin/${BIN_ID}/edit`,
  'https://bins.example.com/bin',
  'https://bins.example.com/bin#B014',
])('returns a null binId for the malformed link %j', (url) => {
  expect(parseBinLink(url)).toEqual({ binId: null });
});

test.each([
  'lidless://find?query=bin',
  'lidless://join',
  'lidless://binder/1',
  'exp+lidless://expo-development-client/?url=bin',
  `https://example.com/cabin#${BIN_ID}`,
  `other://bin/${BIN_ID}`,
  '',
  null,
])('returns null for %j, which is not a bin link', (url) => {
  expect(parseBinLink(url)).toBeNull();
});

test('parses back every id that it builds a link for', () => {
  fc.assert(
    fc.property(fc.uuid(), fc.option(fc.domain()), (binId, linkHost) => {
      expect(parseBinLink(buildTagLink(binId, linkHost))).toEqual({ binId });
    }),
  );
});
