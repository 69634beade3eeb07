import fc from 'fast-check';

import { mergeCandidates } from './mergeCandidates';
import { buildRecognizedItem } from '../../../test/fakes/createFakeRecognizer';

const mergePhotos = (photos, locale = 'en') =>
  mergeCandidates(
    photos.map((items) => ({ items: items.map(buildRecognizedItem) })),
    locale,
  );

test('keeps the maximum quantity when two photos show the same item', () => {
  const photos = [[{ name: 'Gloves', quantity: 3 }], [{ name: 'Gloves', quantity: 2 }]];
  expect(mergePhotos(photos)).toMatchObject([{ quantity: 3, seenIn: 2 }]);
});

test('takes the name and confidence of the most confident sighting', () => {
  const photos = [[{ name: 'knife', confidence: 0.3 }], [{ name: 'Knives', confidence: 0.8 }]];
  expect(mergePhotos(photos)).toMatchObject([{ name: 'Knives', confidence: 0.8 }]);
});

test('merges a Spanish singular with its plural', () => {
  expect(mergePhotos([['Bota de nieve'], ['Botas de nieve']], 'es')).toHaveLength(1);
});

test('counts a photo once although it lists the item twice', () => {
  expect(mergePhotos([['Tent', 'Tents']])).toMatchObject([{ seenIn: 1 }]);
});

test('keeps different brands apart', () => {
  const photos = [
    [{ name: 'Batteries', brand: 'Duracell' }],
    [{ name: 'Batteries', brand: 'Varta' }],
  ];
  expect(mergePhotos(photos).map((candidate) => candidate.brand)).toEqual(['Duracell', 'Varta']);
});

test('merges two spellings of one brand', () => {
  const photos = [
    [{ name: 'Drill', brand: 'Black+Decker' }],
    [{ name: 'Drill', brand: 'BLACK & DECKER' }],
  ];
  expect(mergePhotos(photos)).toHaveLength(1);
});

test('joins a brandless candidate to the most confident brand', () => {
  const photos = [
    [{ name: 'Batteries', brand: 'Duracell', confidence: 0.6 }],
    [{ name: 'Batteries', brand: 'Varta', confidence: 0.7 }],
    [{ name: 'Batteries', quantity: 8, confidence: 0.9 }],
  ];
  expect(mergePhotos(photos)).toEqual([
    { name: 'Batteries', brand: 'Varta', quantity: 8, confidence: 0.9, seenIn: 2 },
    { name: 'Batteries', brand: 'Duracell', quantity: 1, confidence: 0.6, seenIn: 1 },
  ]);
});

test('gives the same result for any order of the photos', () => {
  const item = fc.record({
    name: fc.constantFrom('Boot', 'boots', 'Boots', 'Glove'),
    brand: fc.constantFrom(null, 'Sorel', 'SOREL', 'Kamik'),
    quantity: fc.integer({ min: 1, max: 3 }),
    confidence: fc.constantFrom(0.4, 0.9),
  });
  const photosAndPermutation = fc
    .array(fc.array(item), { maxLength: 6 })
    .chain((photos) =>
      fc.tuple(fc.constant(photos), fc.shuffledSubarray(photos, { minLength: photos.length })),
    );

  fc.assert(
    fc.property(photosAndPermutation, ([photos, permutation]) => {
      expect(mergePhotos(permutation)).toEqual(mergePhotos(photos));
    }),
  );
});
