import { convertNativeFold } from './convertNativeFold';

const buildNativeFold = (overrides) => ({
  isHalfOpened: true,
  isSeparating: true,
  x: 400,
  y: 0,
  width: 40,
  height: 700,
  scale: 1,
  ...overrides,
});

test('converts pixels to points', () => {
  const nativeFold = buildNativeFold({ x: 1050, width: 0, height: 1750, scale: 2.5 });
  expect(convertNativeFold(nativeFold).bounds).toEqual({ x: 420, y: 0, width: 0, height: 700 });
});

test('reports a tall half-opened fold as vertical', () => {
  expect(convertNativeFold(buildNativeFold())).toMatchObject({
    state: 'halfOpened',
    orientation: 'vertical',
  });
});

test('reports a wide fold as horizontal', () => {
  const nativeFold = buildNativeFold({ x: 0, y: 400, width: 700, height: 0 });
  expect(convertNativeFold(nativeFold).orientation).toBe('horizontal');
});

test('keeps the thickness of a flat hinge that separates two displays', () => {
  expect(convertNativeFold(buildNativeFold({ isHalfOpened: false }))).toMatchObject({
    state: 'flat',
    bounds: { x: 400, width: 40 },
  });
});

test.each([
  ['vertical', {}, { x: 420, y: 0, width: 0, height: 700 }],
  ['horizontal', { x: 0, y: 400, width: 700, height: 40 }, { x: 0, y: 420, width: 700, height: 0 }],
])(
  'reduces a %s fold that does not separate to its centre line',
  (_, rectangle, expectedBounds) => {
    const nativeFold = buildNativeFold({ isHalfOpened: false, isSeparating: false, ...rectangle });
    expect(convertNativeFold(nativeFold).bounds).toEqual(expectedBounds);
  },
);
