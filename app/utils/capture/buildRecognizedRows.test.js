import { buildRecognizedRows } from './buildRecognizedRows';
import { buildRecognizedItem } from '../../../test/fakes/createFakeRecognizer';

const SAVED_GLOVES = { id: 'gloves', name: 'Gloves', brand: null, quantity: 2, source: 'typed' };

function buildRows(candidate, savedItems = [SAVED_GLOVES]) {
  const candidates = [{ ...buildRecognizedItem(candidate), seenIn: 1 }];
  return buildRecognizedRows({ savedItems, candidates, locale: 'en' });
}

test.each([
  [0.49, false],
  [0.5, true],
])('at confidence %d, sets isChecked to %s', (confidence, isChecked) => {
  expect(buildRows({ name: 'Tent', confidence }, [])).toMatchObject([{ isChecked }]);
});

test('keeps a saved item that no photo shows', () => {
  expect(buildRows('Tent').map((row) => row.name)).toEqual(['Tent', 'Gloves']);
});

test('keeps the name and the higher quantity of a saved item', () => {
  expect(buildRows({ name: 'glove', quantity: 1 })).toMatchObject([SAVED_GLOVES]);
});

test('fills in the missing brand of a saved item', () => {
  expect(buildRows({ name: 'Gloves', brand: 'Hestra' })).toMatchObject([
    { id: 'gloves', brand: 'Hestra' },
  ]);
});

test('lists another brand beside the saved item', () => {
  const savedItems = [{ ...SAVED_GLOVES, brand: 'Giro' }];
  expect(buildRows({ name: 'Gloves', brand: 'Hestra' }, savedItems)).toHaveLength(2);
});

test('lets no uncertain candidate change a saved item', () => {
  expect(buildRows({ name: 'Gloves', quantity: 9, confidence: 0.2 })).toMatchObject([SAVED_GLOVES]);
});
