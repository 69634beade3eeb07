import { deleteRecords, restoreRecords } from './deleteCommands';
import { purgeRecords } from './purgeCommands';
import { buildFileRef } from '../../../test/support/dataExchange';
import { openTestStore } from '../../../test/support/openTestStore';
import { seedInventory } from '../../../test/support/seedInventory';
import { OWN_ZONE_ID } from '../../utils/records/recordTypes';
import { listDeletedEntries } from '../deletedEntries';

const fileRef = buildFileRef(1);
const bin = {
  code: 'B014',
  labelAlias: 'SECRET',
  items: [{ name: 'Passport', brand: 'Government', checkedOutAt: 1, checkoutNote: 'At the bank' }],
  fileRefs: [fileRef],
};
const locations = { Garage: { Rack: [bin] } };

const listEntries = (store) =>
  listDeletedEntries({ reader: store.reader, snapshot: store.getSnapshot() });

/** Deletes the record that `selectView(snapshot)` returns. */
async function openWithDeleted(selectView, options) {
  const store = await openTestStore({ locations, ...options });
  const target = selectView(store.getSnapshot());
  await store.run(deleteRecords, { ids: [target.id] });
  return { store, target, purgeTarget: () => store.run(purgeRecords, { targets: [target] }) };
}

const selectLocation = (snapshot) => snapshot.locations[0];
const selectBin = (snapshot) => snapshot.bins[0];

describe('purgeRecords', () => {
  test('erases all text and photo references below a location', async () => {
    const { store, purgeTarget } = await openWithDeleted(selectLocation);
    await purgeTarget();
    expect(JSON.stringify(store.reader.listRecords(OWN_ZONE_ID))).not.toMatch(
      /Garage|Rack|SECRET|Passport|Government|bank|\.jpg/,
    );
  });

  test('keeps the id, parent and code of a bin', async () => {
    const { store, target, purgeTarget } = await openWithDeleted(selectBin);
    await purgeTarget();
    const { fields } = store.reader.findRecord(target.id);
    expect(fields).toMatchObject({ shelfId: target.shelfId, code: 'B014' });
  });

  test('returns the photo files to remove', async () => {
    const { purgeTarget } = await openWithDeleted(selectBin);
    expect(await purgeTarget()).toEqual({ fileRefs: [fileRef] });
  });

  test('keeps a photo file that another zone refers to', async () => {
    const { store, purgeTarget } = await openWithDeleted(selectBin);
    await store.run(seedInventory, { locations, zone: { id: 'cabin', role: 'viewer' } });
    expect(await purgeTarget()).toEqual({ fileRefs: [] });
  });

  test('leaves a bin alone that was restored meanwhile', async () => {
    const { store, target, purgeTarget } = await openWithDeleted(selectBin);
    await store.run(restoreRecords, { ids: [target.id] });
    await purgeTarget();
    expect(store.getSnapshot().bins[0].itemCount).toBe(1);
  });

  test('rejects an editor who purges a location', async () => {
    const store = await openTestStore({ locations, zone: { id: 'cabin', role: 'editor' } });
    const record = store.reader.findRecord(store.getSnapshot().locations[0].id);
    await store.run((transaction) => transaction.updateRecord(record, { deletedAt: 1 }));
    const result = store.run(purgeRecords, { targets: [record] });
    await expect(result).rejects.toMatchObject({ code: 'OWNER_ONLY' });
  });
});

describe('listDeletedEntries', () => {
  test('lists a deleted location once, with the photo files inside it', async () => {
    const { store } = await openWithDeleted(selectLocation);
    expect(listEntries(store)).toMatchObject([
      { record: { type: 'location' }, fileRefs: [fileRef] },
    ]);
  });

  test.each(['items', 'photos'])('lists one of a bin’s %s deleted alone', async (name) => {
    const { store, target } = await openWithDeleted((snapshot) => selectBin(snapshot)[name][0]);
    expect(listEntries(store)).toMatchObject([{ record: { id: target.id } }]);
  });

  test('omits what was removed for good', async () => {
    const { store, purgeTarget } = await openWithDeleted(selectLocation);
    await purgeTarget();
    expect(listEntries(store)).toEqual([]);
  });

  test('lists a purged bin again when an item from another device arrives in it', async () => {
    const { store, target, purgeTarget } = await openWithDeleted(selectBin);
    await purgeTarget();
    const fields = { binId: target.id, content: { name: 'Keys', quantity: 1 }, createdAt: 1 };
    await store.run(({ createRecord }) =>
      createRecord({ zoneId: OWN_ZONE_ID, type: 'item', fields }),
    );
    expect(listEntries(store)).toMatchObject([{ record: { id: target.id } }]);
  });

  test('omits a zone where the user is a viewer', async () => {
    const { store } = await openWithDeleted(selectBin, { zone: { id: 'cabin', role: 'editor' } });
    await store.run(({ putZone }) => putZone({ id: 'cabin', role: 'viewer' }));
    expect(listEntries(store)).toEqual([]);
  });
});
