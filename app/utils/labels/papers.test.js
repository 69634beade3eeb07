import { getDefaultPaperSize } from './papers';

test.each([
  ['US', 'letter'],
  ['MX', 'letter'],
  ['ES', 'a4'],
  ['GB', 'a4'],
  [null, 'a4'],
])('defaults region %s to %s', (regionCode, expectedPaperSize) => {
  expect(getDefaultPaperSize(regionCode)).toBe(expectedPaperSize);
});
