import { moveBins, moveItems } from './moveCommands';
import { getBinByCode, getItemNames, openTestStore } from '../../../test/support/openTestStore';
import { seedInventory } from '../../../test/support/seedInventory';

async function openGarage() {
  const store = await openTestStore({
    locations: { Garage: { Top: [{ items: ['Gloves'] }, { items: ['Gloves'] }] } },
  });
  const [source, target] = store.getSnapshot().bins;
  return { store, source, input: { moves: [{ id: source.items[0].id, parentId: target.id }] } };
}

test('lists equal items side by side after a move', async () => {
  const { store, input } = await openGarage();
  await store.run(moveItems, input);
  expect(store.getSnapshot().bins.map(getItemNames)).toEqual([[], ['Gloves', 'Gloves']]);
});

test('writes only the parent id', async () => {
  const { store, input } = await openGarage();
  const [{ id }] = input.moves;
  const { binId: _binId, ...otherTimestamps } = store.reader.findRecord(id).timestamps;
  await store.run(moveItems, input);
  expect(store.reader.findRecord(id).timestamps).toMatchObject(otherTimestamps);
});

test('returns the input that undoes the move', async () => {
  const { store, input } = await openGarage();
  await store.run(moveItems, await store.run(moveItems, input));
  expect(getItemNames(getBinByCode(store.getSnapshot(), 'B001'))).toEqual(['Gloves']);
});

test('rejects a move into another zone', async () => {
  const { store, source } = await openGarage();
  const zone = { id: 'ana', role: 'editor', ownerName: 'Ana' };
  await store.run(seedInventory, { zone, locations: { Cabin: { Rack: [] } } });
  const parentId = store.getSnapshot().locations[1].shelves[0].id;
  await expect(store.run(moveBins, { moves: [{ id: source.id, parentId }] })).rejects.toMatchObject(
    {
      code: 'CROSS_ZONE_MOVE',
    },
  );
});
