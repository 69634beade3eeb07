import fc from 'fast-check';
import mapValues from 'lodash/mapValues';

import { mergeRecords } from './mergeRecords';

function buildRecord(entries) {
  return {
    fields: mapValues(entries, ([value]) => value),
    timestamps: mapValues(entries, ([, timestamp]) => timestamp),
  };
}

const recordArbitrary = fc
  .dictionary(
    fc.constantFrom('name', 'shelfId', 'deletedAt'),
    fc.tuple(fc.constantFrom(null, 'a', 'b', 1, { name: 'c' }), fc.integer({ min: 1, max: 3 })),
  )
  .map(buildRecord);

test('keeps a deletion when the other version only moved the bin', () => {
  const deleted = buildRecord({ shelfId: ['top', 1], deletedAt: [2, 2] });
  const moved = buildRecord({ shelfId: ['floor', 3] });
  expect(mergeRecords(deleted, moved).fields).toEqual({ shelfId: 'floor', deletedAt: 2 });
});

test('keeps a field that this version does not know', () => {
  const known = buildRecord({ name: ['Top', 2] });
  const extended = buildRecord({ name: ['Old', 1], colour: ['red', 1] });
  expect(mergeRecords(known, extended).fields).toEqual({ name: 'Top', colour: 'red' });
});

test('treats objects that differ only in key order as equal', () => {
  const base = buildRecord({ content: [{ brand: null, name: 'Tent' }, 1] });
  const reordered = buildRecord({ content: [{ name: 'Tent', brand: null }, 1] });
  expect(mergeRecords(base, reordered)).toBe(base);
});

test('is commutative', () => {
  fc.assert(
    fc.property(recordArbitrary, recordArbitrary, (a, b) => {
      expect(mergeRecords(a, b)).toEqual(mergeRecords(b, a));
    }),
  );
});

test('is associative', () => {
  fc.assert(
    fc.property(recordArbitrary, recordArbitrary, recordArbitrary, (a, b, c) => {
      expect(mergeRecords(mergeRecords(a, b), c)).toEqual(mergeRecords(a, mergeRecords(b, c)));
    }),
  );
});
