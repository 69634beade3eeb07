import { findNextBin } from './findNextBin';

const buildBins = (...photoCounts) =>
  photoCounts.map((photoCount, id) => ({ id, photos: Array(photoCount).fill({}) }));

test('skips bins that have photos', () => {
  expect(findNextBin(buildBins(0, 1, 2, 0), 1).id).toBe(3);
});

test('continues from the start of the shelf', () => {
  expect(findNextBin(buildBins(0, 1, 1), 1).id).toBe(0);
});

test('never offers the bin that was just saved', () => {
  expect(findNextBin(buildBins(1, 0), 1)).toBeNull();
});
