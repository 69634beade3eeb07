import { deleteRecords } from './deleteCommands';
import { checkInItem, checkOutItem, saveBinContents } from './itemCommands';
import { createFakeClock } from '../../../test/fakes/basicFakes';
import { getItemNames, openTestStore } from '../../../test/support/openTestStore';

async function openBin() {
  const clock = createFakeClock();
  const store = await openTestStore({
    clock,
    locations: { Garage: { Top: [{ items: ['Tent', 'Rope'] }] } },
  });
  const getBin = () => store.getSnapshot().bins[0];
  const { id: binId, items: originalItems } = getBin();
  const saveItems = (items) => store.run(saveBinContents, { binId, originalItems, items });
  return { store, clock, getBin, saveItems, tent: originalItems[0], rope: originalItems[1] };
}

describe('saveBinContents', () => {
  test('appends new items in the order of entry', async () => {
    const { getBin, saveItems, tent, rope } = await openBin();
    await saveItems([tent, rope, { name: 'Stove' }, { name: 'Axe' }]);
    expect(getItemNames(getBin())).toEqual(['Tent', 'Rope', 'Stove', 'Axe']);
  });

  test('deletes an original item that has no row', async () => {
    const { getBin, saveItems, rope } = await openBin();
    await saveItems([rope]);
    expect(getItemNames(getBin())).toEqual(['Rope']);
  });

  test('keeps an edit made elsewhere to a row that the user left alone', async () => {
    const { getBin, saveItems, tent, rope } = await openBin();
    await saveItems([{ ...tent, name: 'Dome tent' }, rope]);
    await saveItems([tent, { ...rope, name: 'Long rope' }]);
    expect(getItemNames(getBin())).toEqual(['Dome tent', 'Long rope']);
  });

  test('keeps an item added elsewhere while the editor was open', async () => {
    const { getBin, saveItems, tent, rope } = await openBin();
    await saveItems([tent, rope, { name: 'Stove' }]);
    await saveItems([tent, rope]);
    expect(getItemNames(getBin())).toContain('Stove');
  });

  test('restores an item that the user edited after it was deleted elsewhere', async () => {
    const { store, getBin, saveItems, tent, rope } = await openBin();
    await store.run(deleteRecords, { ids: [tent.id] });
    await saveItems([{ ...tent, name: 'Dome tent' }, rope]);
    expect(getItemNames(getBin())).toContain('Dome tent');
  });

  test('advances updatedAt without writing the bin record', async () => {
    const { store, clock, getBin, saveItems, tent, rope } = await openBin();
    const { id, updatedAt } = getBin();
    const binRecord = store.reader.findRecord(id);
    clock.advance(60000);
    await saveItems([tent, { ...rope, quantity: 2 }]);
    expect(getBin().updatedAt).toBeGreaterThan(updatedAt);
    expect(store.reader.findRecord(id)).toBe(binRecord);
  });

  test.each([
    ['a blank name', { name: '  ' }],
    ['a 61-character name', { name: 'a'.repeat(61) }],
    ['a quantity of 0', { name: 'Peg', quantity: 0 }],
    ['a quantity of 10,000', { name: 'Peg', quantity: 10000 }],
    ['a fractional quantity', { name: 'Peg', quantity: 1.5 }],
  ])('saves nothing when a row has %s', async (_title, row) => {
    const { getBin, saveItems } = await openBin();
    await expect(saveItems([{ name: 'Stove' }, row])).rejects.toMatchObject({
      code: 'INVALID_INPUT',
    });
    expect(getItemNames(getBin())).toEqual(['Tent', 'Rope']);
  });
});

test('checkOutItem stores the note', async () => {
  const { store, getBin, tent } = await openBin();
  await store.run(checkOutItem, { itemId: tent.id, checkoutNote: ' on loan ' });
  expect(getBin().items[0]).toMatchObject({
    checkedOutAt: expect.any(Number),
    checkoutNote: 'on loan',
  });
});

test('checkInItem clears the time and the note', async () => {
  const { store, getBin, tent } = await openBin();
  await store.run(checkOutItem, { itemId: tent.id, checkoutNote: 'on loan' });
  await store.run(checkInItem, { itemId: tent.id });
  expect(getBin().items[0]).toMatchObject({ checkedOutAt: null, checkoutNote: null });
});
