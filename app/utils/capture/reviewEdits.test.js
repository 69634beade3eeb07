import { buildRecognizedRows } from './buildRecognizedRows';
import {
  applyReviewEdits,
  recordRowChange,
  recordRowDeletion,
  recordTypedRow,
} from './reviewEdits';
import { buildRecognizedItem } from '../../../test/fakes/createFakeRecognizer';

const SAVED_TENT = { id: 'tent', name: 'Tent', brand: null, quantity: 1, source: 'typed' };
const TYPED_ROPE = { key: 'typed', name: 'Rope', brand: null, quantity: 1, source: 'typed' };

function buildRows(items, savedItems = []) {
  const candidates = items.map((item) => ({ ...buildRecognizedItem(item), seenIn: 1 }));
  return buildRecognizedRows({ savedItems, candidates, locale: 'en' });
}
const applyEdits = (rows, edits) => applyReviewEdits(rows, edits, 'en');
const typeRope = (recognizedRows) =>
  recordTypedRow([], TYPED_ROPE, { recognizedRows, locale: 'en' });

test('keeps an edit when a later photo adds the brand', () => {
  const edits = recordRowChange([], buildRows(['Boots'])[0], { quantity: 4 });
  const laterRows = buildRows([{ name: 'Boot', brand: 'Sorel', quantity: 6 }]);
  expect(applyEdits(laterRows, edits)).toMatchObject([{ brand: 'Sorel', quantity: 4 }]);
});

test('adds a second change to the first', () => {
  const rows = buildRows(['Tarp']);
  const firstEdits = recordRowChange([], rows[0], { name: 'Tent' });
  const edits = recordRowChange(firstEdits, applyEdits(rows, firstEdits)[0], { quantity: 2 });
  expect(applyEdits(rows, edits)).toMatchObject([{ name: 'Tent', quantity: 2 }]);
});

test('checks an unchecked row that the user corrects', () => {
  const rows = buildRows([{ name: 'Skis', confidence: 0.2 }]);
  const edits = recordRowChange([], rows[0], { name: 'Skates' });
  expect(applyEdits(rows, edits)).toMatchObject([{ isChecked: true }]);
});

test('keeps a deleted row deleted when a later photo shows it again', () => {
  const edits = recordRowDeletion([], buildRows(['Lid'])[0]);
  expect(applyEdits(buildRows([{ name: 'Lids', quantity: 2 }]), edits)).toEqual([]);
});

test('keeps an edited row after its photo is removed', () => {
  const edits = recordRowChange([], buildRows(['Tarp'])[0], { name: 'Tent' });
  expect(applyEdits([], edits)).toMatchObject([{ name: 'Tent' }]);
});

test('drops an unchecked row after its photo is removed', () => {
  const edits = recordRowChange([], buildRows(['Tarp'])[0], { isChecked: false });
  expect(applyEdits([], edits)).toEqual([]);
});

test('merges a later candidate into the typed row of its name', () => {
  const rows = applyEdits(
    buildRows([{ name: 'Ropes', quantity: 3, confidence: 0.3 }]),
    typeRope([]),
  );
  expect(rows).toMatchObject([{ name: 'Rope', quantity: 3 }]);
  expect(rows[0]).not.toHaveProperty('isChecked');
});

test('keeps a row that was typed beside a listed one of the same name', () => {
  const rows = buildRows([{ name: 'Rope', brand: 'Petzl' }]);
  expect(applyEdits(rows, typeRope(rows))).toHaveLength(2);
});

test('leaves no edit behind when a typed row is deleted', () => {
  const edits = typeRope([]);
  expect(recordRowDeletion(edits, applyEdits([], edits)[0])).toEqual([]);
});

test('applies an edit to the saved item as it is now', () => {
  const edits = recordRowChange([], buildRows([], [SAVED_TENT])[0], { quantity: 2 });
  const syncedRows = buildRows([], [{ ...SAVED_TENT, name: 'Big tent' }]);
  expect(applyEdits(syncedRows, edits)).toMatchObject([
    { id: 'tent', name: 'Big tent', quantity: 2 },
  ]);
});

test('turns an edited item that was deleted meanwhile into a new row', () => {
  const edits = recordRowChange([], buildRows([], [SAVED_TENT])[0], { quantity: 2 });
  const [row] = applyEdits([], edits);
  expect(row).toMatchObject({ name: 'Tent', quantity: 2 });
  expect(row).not.toHaveProperty('id');
});
