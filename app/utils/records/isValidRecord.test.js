import mapValues from 'lodash/mapValues';

import { isValidRecord } from './isValidRecord';

const ID = '0b9d6c1e-3f52-4c7a-9d10-5a2f8e4b7c31';

function buildRecord(type, fields) {
  return { id: ID, type, fields, timestamps: mapValues(fields, () => 1) };
}

test('accepts a type that this version does not know', () => {
  expect(isValidRecord(buildRecord('reminder', { dueAt: 5 }))).toBe(true);
});

test('accepts an item whose content was erased', () => {
  const fields = { binId: ID, content: null, createdAt: 1, purgedAt: 2 };
  expect(isValidRecord(buildRecord('item', fields))).toBe(true);
});

test('rejects a field without a timestamp', () => {
  const record = { ...buildRecord('location', { name: 'Attic', sortIndex: 0 }), timestamps: {} };
  expect(isValidRecord(record)).toBe(false);
});

test('rejects an item whose quantity is text', () => {
  const fields = { binId: ID, content: { name: 'Tent', quantity: 'two' }, createdAt: 1 };
  expect(isValidRecord(buildRecord('item', fields))).toBe(false);
});

test('rejects a fileRef that leaves the photo directory', () => {
  const fields = { binId: ID, fileRef: '../SQLite/lidless.db', takenAt: 1 };
  expect(isValidRecord(buildRecord('photo', fields))).toBe(false);
});
