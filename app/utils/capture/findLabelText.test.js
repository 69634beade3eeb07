import { findLabelText } from './findLabelText';

const buildLine = (text, box) => ({
  text,
  boundingBox: { x: 300, y: 450, width: 400, height: 100, ...box },
});
const findLabel = (...lines) => findLabelText({ imageSize: { width: 1000, height: 1000 }, lines });

test('prefers the label to the small lettering on the tub', () => {
  expect(findLabel(buildLine('27 GAL', { y: 570, height: 25 }), buildLine('Xmas')).text).toBe(
    'XMAS',
  );
});

test('prefers the centered label to that of the next tub', () => {
  const neighbor = buildLine('TOYS', { x: 850, width: 150, height: 110 });
  expect(findLabel(neighbor, buildLine('XMAS')).text).toBe('XMAS');
});

test('joins a label of two lines from top to bottom', () => {
  expect(findLabel(buildLine('CLOTHES'), buildLine('BABY', { y: 340, height: 90 }))).toEqual({
    text: 'BABY CLOTHES',
    boundingBox: { x: 300, y: 340, width: 400, height: 210 },
  });
});

test('removes stray punctuation at the ends', () => {
  expect(findLabel(buildLine("'KID'S #2.")).text).toBe("KID'S #2");
});

test('returns an empty text when only marks were read', () => {
  expect(findLabel(buildLine('~ -'))).toEqual({ text: '', boundingBox: null });
});
