import { createBin } from './binCommands';
import { deleteRecords, restoreRecords } from './deleteCommands';
import { createFakeClock } from '../../../test/fakes/basicFakes';
import { getBinByCode, getItemNames, openTestStore } from '../../../test/support/openTestStore';

const locations = { Garage: { Top: [{ items: ['Tent'] }, {}], Floor: [{}, {}, {}] } };

async function openGarage(zone) {
  const clock = createFakeClock();
  const store = await openTestStore({ locations, zone, clock });
  const [location] = store.getSnapshot().locations;
  const [top, floor] = location.shelves;
  return { store, clock, location, top, floor };
}

test('hides every bin of a deleted location', async () => {
  const { store, location } = await openGarage();
  await store.run(deleteRecords, { ids: [location.id] });
  expect(store.getSnapshot().bins).toEqual([]);
});

test('rejects an editor who deletes a location', async () => {
  const { store, location } = await openGarage({ id: 'ana', role: 'editor', ownerName: 'Ana' });
  await expect(store.run(deleteRecords, { ids: [location.id] })).rejects.toMatchObject({
    code: 'OWNER_ONLY',
  });
});

test('restores the deleted shelf of a restored bin', async () => {
  const { store, top } = await openGarage();
  await store.run(deleteRecords, { ids: [top.bins[0].id, top.id] });
  await store.run(restoreRecords, { ids: [top.bins[0].id] });
  expect(getItemNames(getBinByCode(store.getSnapshot(), 'B001'))).toEqual(['Tent']);
});

test('leaves a separately deleted bin deleted when its shelf is restored', async () => {
  const { store, top } = await openGarage();
  await store.run(deleteRecords, { ids: [top.bins[0].id, top.id] });
  await store.run(restoreRecords, { ids: [top.id] });
  expect(getBinByCode(store.getSnapshot(), 'B001')).toBeUndefined();
});

test('counts every bin of a restored shelf toward the free limit', async () => {
  const { store, top, floor } = await openGarage();
  await store.run(deleteRecords, { ids: [top.id] });
  await store.run(createBin, { shelfId: floor.id });
  await expect(store.run(restoreRecords, { ids: [top.id] })).rejects.toMatchObject({
    code: 'FREE_LIMIT',
  });
});

describe('a bin whose id is in a shared zone and, deleted, in the own zone', () => {
  async function deleteBothCopies() {
    const { store, clock, top } = await openGarage({ id: 'ana', role: 'editor', ownerName: 'Ana' });
    await store.run(({ reader, putRecord }) =>
      reader.listRecords('ana').forEach((record) => putRecord({ ...record, zoneId: 'own' })),
    );
    const ids = [top.bins[0].id];
    await store.run(deleteRecords, { ids });
    clock.advance(1000);
    await store.run(deleteRecords, { ids });
    return { store, ids };
  }

  const getDeletedAt = (store, zoneId, [id]) => store.reader.getRecord(zoneId, id).fields.deletedAt;

  test('is deleted from the shared zone', async () => {
    const { store } = await deleteBothCopies();
    expect(getBinByCode(store.getSnapshot(), 'B001')).toBeUndefined();
  });

  test('is restored in the zone of the latest deletion', async () => {
    const { store, ids } = await deleteBothCopies();
    await store.run(restoreRecords, { ids });
    expect(getDeletedAt(store, 'ana', ids)).toBeNull();
  });

  test('is restored in the given zone', async () => {
    const { store, ids } = await deleteBothCopies();
    await store.run(restoreRecords, { ids, zoneId: 'own' });
    expect(getDeletedAt(store, 'own', ids)).toBeNull();
  });
});
