import { applyChanges } from './applyChanges';

const shelf = {
  fields: { name: 'Top', sortIndex: 0 },
  timestamps: { name: 5000, sortIndex: 5000 },
  isPending: false,
};

test('stamps only the fields whose value changed', () => {
  const { timestamps } = applyChanges(shelf, { name: 'Floor', sortIndex: 0 }, 9000);
  expect(timestamps).toEqual({ name: 9000, sortIndex: 5000 });
});

test('exceeds the previous timestamp when the clock is behind it', () => {
  expect(applyChanges(shelf, { name: 'Floor' }, 1000).timestamps.name).toBe(5001);
});

test('returns the same record when no value differs', () => {
  expect(applyChanges(shelf, { name: 'Top', deletedAt: null }, 9000)).toBe(shelf);
});
