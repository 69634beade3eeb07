import { fitFontSize, splitIntoTwoLines } from './fitText';

test('keeps maxFontSize for text that fits', () => {
  expect(fitFontSize(['XMAS'], 46, 7)).toBe(7);
});

test('shrinks the font until the widest line fits', () => {
  expect(fitFontSize(['I', 'WWWWWWWWWW'], 46, 7)).toBeCloseTo(4.6);
});

test('breaks at the space that balances the two lines', () => {
  expect(splitIntoTwoLines('OLD WINTER COATS AND BOOTS')).toEqual([
    'OLD WINTER',
    'COATS AND BOOTS',
  ]);
});

test('cuts a single word in half', () => {
  expect(splitIntoTwoLines('ABCDE')).toEqual(['ABC', 'DE']);
});

test('does not cut inside a surrogate pair', () => {
  expect(splitIntoTwoLines('🎄🎄🎄')).toEqual(['🎄🎄', '🎄']);
});
