import { resolveGuideTargets } from './resolveGuideTargets';
import { buildPeekBin } from '../../../test/support/buildPeekScene';

const bin = buildPeekBin({ items: ['Tent', 'Stove'] });
const [tent, stove] = bin.items;

function resolveTargets(targets) {
  const snapshot = { bins: [bin], binsById: new Map([[bin.id, bin]]) };
  return Array.from(resolveGuideTargets(snapshot, { targets }).values());
}

test('joins the items of one bin into one target', () => {
  const targets = [tent, stove].map((item) => ({ binId: bin.id, itemId: item.id }));

  expect(resolveTargets(targets)).toEqual([{ bin, items: [tent, stove] }]);
});

test('follows an item that moved to another bin', () => {
  expect(resolveTargets([{ binId: 'former', itemId: tent.id }])).toEqual([{ bin, items: [tent] }]);
});

test('leaves out a deleted bin', () => {
  expect(resolveTargets([{ binId: 'deleted', itemId: null }])).toEqual([]);
});

test('leaves out the bin of a deleted item', () => {
  expect(resolveTargets([{ binId: bin.id, itemId: 'deleted' }])).toEqual([]);
});
