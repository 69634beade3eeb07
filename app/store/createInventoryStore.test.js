import { createBin, setBinAlias } from './commands/binCommands';
import { saveBinContents } from './commands/itemCommands';
import { createFakeDatabase } from '../../test/fakes/createFakeDatabase';
import {
  getBinByCode,
  getItemNames,
  openTestStore,
  readStoredSnapshot,
} from '../../test/support/openTestStore';

const locations = { Garage: { Top: [{ items: ['Tent'] }, { items: ['Rope'] }] } };

async function openGarage() {
  const database = createFakeDatabase();
  const store = await openTestStore({ database, locations });
  return { database, store, bin: getBinByCode(store.getSnapshot(), 'B001') };
}

test('reads back after a restart what the snapshot showed', async () => {
  const { database, store, bin } = await openGarage();
  await store.run(saveBinContents, { binId: bin.id, items: [{ name: 'Stove', brand: 'Primus' }] });
  expect((await readStoredSnapshot({ database })).bins).toEqual(store.getSnapshot().bins);
});

test('stores SQL, quotes and emoji as text', async () => {
  const { database, store, bin } = await openGarage();
  const name = `'); DROP TABLE records; -- "\\ 🎄`;
  await store.run(saveBinContents, { binId: bin.id, items: [{ name }] });
  expect(getItemNames(getBinByCode(await readStoredSnapshot({ database }), 'B001'))).toContain(
    name,
  );
});

test('keeps the snapshot when a write fails', async () => {
  const { database, store, bin } = await openGarage();
  const snapshotBefore = store.getSnapshot();
  database.fillDisk();
  await expect(store.run(setBinAlias, { binId: bin.id, labelAlias: 'X1' })).rejects.toMatchObject({
    code: 'WRITE_FAILED',
  });
  expect(store.getSnapshot()).toBe(snapshotBefore);
});

test('rolls back the whole command when its second statement fails', async () => {
  const { database, store, bin } = await openGarage();
  const items = Array.from({ length: 600 }, (_, index) => ({ name: `Screw ${index}` }));
  database.fillDisk({ afterWriteCount: 1 });
  await expect(store.run(saveBinContents, { binId: bin.id, items })).rejects.toThrow();
  expect(getBinByCode(await readStoredSnapshot({ database }), 'B001').itemCount).toBe(1);
});

test('runs the next command after one has failed', async () => {
  const { store, bin } = await openGarage();
  const results = await Promise.allSettled([
    store.run(createBin, { shelfId: 'unknown' }),
    store.run(createBin, { shelfId: bin.shelfId }),
  ]);
  expect(results.map(({ status }) => status)).toEqual(['rejected', 'fulfilled']);
});

test('gives concurrent commands different bin codes', async () => {
  const { store, bin } = await openGarage();
  const results = await Promise.all(
    [1, 2].map(() => store.run(createBin, { shelfId: bin.shelfId })),
  );
  expect(results.map(({ code }) => code)).toEqual(['B003', 'B004']);
});

test('keeps the identity of a bin that a command did not touch', async () => {
  const { store, bin } = await openGarage();
  const otherBin = getBinByCode(store.getSnapshot(), 'B002');
  await store.run(saveBinContents, { binId: bin.id, items: [{ name: 'Stove' }] });
  expect(getBinByCode(store.getSnapshot(), 'B002')).toBe(otherBin);
});

test('keeps an unknown field when a command edits its record', async () => {
  const { database, store, bin } = await openGarage();
  await store.run((transaction) =>
    transaction.updateRecord(store.reader.findRecord(bin.id), { colour: 'red' }),
  );
  await store.run(setBinAlias, { binId: bin.id, labelAlias: 'XMAS' });
  expect((await openTestStore({ database })).reader.findRecord(bin.id).fields.colour).toBe('red');
});

test('refuses a database from a newer version', async () => {
  const { database } = await openGarage();
  await (await database.open()).execAsync('PRAGMA user_version = 999');
  expect(await readStoredSnapshot({ database })).toMatchObject({
    status: 'failed',
    error: { code: 'DATABASE_TOO_NEW' },
  });
});

test('reports a file that is not a database', async () => {
  const database = createFakeDatabase({ bytes: new Uint8Array(4096).fill(7) });
  expect((await readStoredSnapshot({ database })).error.code).toBe('DATABASE_UNREADABLE');
});
