import { deleteRecords } from './deleteCommands';
import { moveBins } from './moveCommands';
import { createFakeDatabase } from '../../../test/fakes/createFakeDatabase';
import { encodeLines, importCsv } from '../../../test/support/dataExchange';
import {
  getBinByCode,
  getItemNames,
  getShelfByName,
  openTestStore,
  readStoredSnapshot,
} from '../../../test/support/openTestStore';
import { formatInventoryCsv } from '../../utils/csv/formatInventoryCsv';

const HEADER = 'Location,Shelf,Bin,Label,Item,Brand,Quantity';
const locations = {
  Garage: { Rack: [{ code: 'B001', items: ['Hammer', 'Tape'] }], Floor: [] },
};

const importLines = (store, ...lines) => importCsv(store, encodeLines(HEADER, ...lines));
const listCodes = (store) => store.getSnapshot().bins.map((bin) => bin.code);

test('puts a bin without a shelf on a shelf with the default name', async () => {
  const store = await openTestStore();
  await importCsv(store, encodeLines('Bin,Item', 'Xmas,Lights'));
  expect(store.getSnapshot().locations).toMatchObject([
    { name: 'Imported', shelves: [{ name: 'Imported', bins: [{ labelAlias: 'XMAS' }] }] },
  ]);
});

test('reuses a shelf whose name differs only in case', async () => {
  const store = await openTestStore({ locations });
  await importLines(store, 'GARAGE,floor,Xmas,,Lights,,');
  expect(getShelfByName(store.getSnapshot(), 'Floor').bins).toHaveLength(1);
});

test('adds only the missing items to a saved bin', async () => {
  const store = await openTestStore({ locations });
  await importLines(store, 'Garage,Rack,B001,,hammer,,', 'Garage,Rack,B001,,Saw,,');
  expect(getItemNames(store.getSnapshot().bins[0])).toEqual(['Hammer', 'Tape', 'Saw']);
});

test('reports a different quantity and keeps the saved one', async () => {
  const store = await openTestStore({ locations });
  const plan = await importLines(store, 'Garage,Rack,B001,,Hammer,,3');
  expect(plan.matchedBins[0].conflicts).toMatchObject([{ fileQuantity: 3 }]);
  expect(store.getSnapshot().bins[0].items[0].quantity).toBe(1);
});

test('joins the rows of a code whose shelf and label are given once', async () => {
  const store = await openTestStore();
  await importLines(store, 'Attic,Window,B007,Xmas,Lights,,', ',,B007,,Wreath,,');
  expect(store.getSnapshot().bins.map(getItemNames)).toEqual([['Lights', 'Wreath']]);
});

test('keeps bins with one name on different shelves apart', async () => {
  const store = await openTestStore();
  await importLines(store, 'Attic,Left,Box 1,,Lights,,', 'Attic,Right,Box 1,,Lights,,');
  expect(store.getSnapshot().bins).toHaveLength(2);
});

test('gives a new code to a different bin whose code is taken', async () => {
  const store = await openTestStore({ locations });
  await importLines(store, 'Attic,Window,B001,,Lights,,');
  expect(getItemNames(getBinByCode(store.getSnapshot(), 'B002'))).toEqual(['Lights']);
});

test('never reuses the code of a deleted bin', async () => {
  const store = await openTestStore({ locations });
  await store.run(deleteRecords, { ids: [store.getSnapshot().bins[0].id] });
  await importLines(store, 'Garage,Rack,B001,,Hammer,,');
  expect(listCodes(store)).toEqual(['B002']);
});

test('assigns new codes above every code in the file', async () => {
  const store = await openTestStore();
  await importLines(store, 'Attic,Window,Xmas,,Lights,,', 'Attic,Window,B001,,Skis,,');
  expect(listCodes(store)).toEqual(['B002', 'B001']);
});

test('recognizes a renumbered bin on the second import', async () => {
  const store = await openTestStore({ locations });
  await importLines(store, 'Attic,Window,B001,,Lights,,');
  await importLines(store, 'Attic,Window,B001,,Lights,,');
  expect(listCodes(store)).toEqual(['B001', 'B002']);
});

test('recognizes a bin that was moved after the export', async () => {
  const store = await openTestStore({ locations });
  const snapshot = store.getSnapshot();
  const move = { id: snapshot.bins[0].id, parentId: getShelfByName(snapshot, 'Floor').id };
  await store.run(moveBins, { moves: [move] });
  await importLines(store, 'Garage,Rack,B001,,Hammer,,', 'Garage,Rack,B001,,Tape,,');
  expect(listCodes(store)).toEqual(['B001']);
});

test('imports nothing when the bins exceed the free limit', async () => {
  const store = await openTestStore({ locations });
  const lines = ['A', 'B', 'C', 'D', 'E'].map((name) => `Attic,Window,${name},,Lights,,`);
  await expect(importLines(store, ...lines)).rejects.toMatchObject({ code: 'FREE_LIMIT' });
  expect(store.getSnapshot().locations).toHaveLength(1);
});

test('rejects a viewer', async () => {
  const store = await openTestStore({ locations, zone: { id: 'cabin', role: 'viewer' } });
  const result = importCsv(store, encodeLines('Bin,Item', 'B001,Saw'), 'cabin');
  await expect(result).rejects.toMatchObject({ code: 'READ_ONLY' });
});

test('stores nothing when the disk fills partway', async () => {
  const database = createFakeDatabase();
  const store = await openTestStore({ database });
  database.fillDisk({ afterWriteCount: 1 });
  const lines = Array.from({ length: 600 }, (_, index) => `Attic,Window,A,,Item ${index},,`);
  await expect(importLines(store, ...lines)).rejects.toMatchObject({ code: 'WRITE_FAILED' });
  expect((await readStoredSnapshot({ database })).locations).toEqual([]);
});

test('adds nothing from an export of two bins that share a code and a shelf', async () => {
  const bins = [
    { code: 'B002', items: ['Saw', 'Axe'] },
    { code: 'B002', items: ['Tent'] },
  ];
  const store = await openTestStore({ locations: { Garage: { Rack: bins } } });
  const plan = await importCsv(store, formatInventoryCsv(store.getSnapshot().locations));
  expect(plan.newItemCount).toBe(0);
});
