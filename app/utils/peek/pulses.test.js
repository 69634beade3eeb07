import { getPulseInterval, getPulseStrength } from './pulses';

test.each([
  [0.02, 1200],
  [0.04, 600],
  [0.08, 300],
])('pulses a label of height ratio %f every %i ms', (heightRatio, expectedIntervalMs) => {
  expect(getPulseInterval(heightRatio)).toBeCloseTo(expectedIntervalMs);
});

test('never pulses faster than every 150 ms', () => {
  expect(getPulseInterval(0.9)).toBe(150);
});

test.each([0.001, 0, -1, NaN])('pulses every 1200 ms at height ratio %f', (heightRatio) => {
  expect(getPulseInterval(heightRatio)).toBe(1200);
});

test('grows stronger as the interval falls', () => {
  expect([1200, 500, 150].map(getPulseStrength)).toEqual(['light', 'medium', 'heavy']);
});
