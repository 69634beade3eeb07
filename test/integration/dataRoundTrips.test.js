import fc from 'fast-check';
import pick from 'lodash/pick';

import { deleteRecords } from '../../app/store/commands/deleteCommands';
import { purgeRecords } from '../../app/store/commands/purgeCommands';
import { formatInventoryCsv } from '../../app/utils/csv/formatInventoryCsv';
import { OWN_ZONE_ID } from '../../app/utils/records/recordTypes';
import { collapseWhitespace } from '../../app/utils/text/collapseWhitespace';
import { foldText } from '../../app/utils/text/foldText';
import { createFakeCloudHarness } from '../support/createFakeCloudHarness';
import {
  buildFileRef,
  createBackupBytes,
  encodeLines,
  importCsv,
  openDataDevice,
  restoreBackupBytes,
} from '../support/dataExchange';
import { generateLocations } from '../support/generateLocations';
import { openSyncDevice, syncDevices } from '../support/openSyncDevice';
import { openTestStore } from '../support/openTestStore';

const RUN_OPTIONS = { numRuns: 60 };
const FRAGMENTS = [...`=+-@'",;| /añÉ7靴🔨`, 'B001', 'Bin', 'Item', ', "', '2.0'];

const textArbitrary = fc
  .string({ unit: fc.constantFrom(...FRAGMENTS), minLength: 1, maxLength: 6 })
  .map(collapseWhitespace)
  .filter(Boolean);

const binArbitrary = fc.record({
  labelAlias: fc.option(textArbitrary.map((text) => `${text}X`.toUpperCase())),
  items: fc.array(
    fc.record({
      name: textArbitrary,
      brand: fc.option(textArbitrary),
      quantity: fc.integer({ min: 1, max: 9999 }),
    }),
    { maxLength: 4 },
  ),
  fileRefs: fc.array(fc.nat().map(buildFileRef), { maxLength: 2 }),
});

/** An object whose keys are names that differ in more than case and accents. */
function createNamedArbitrary(valueArbitrary) {
  const options = { selector: ([name]) => foldText(name), minLength: 1, maxLength: 3 };
  return fc.uniqueArray(fc.tuple(textArbitrary, valueArbitrary), options).map(Object.fromEntries);
}

const locationsArbitrary = createNamedArbitrary(
  createNamedArbitrary(fc.array(binArbitrary, { maxLength: 3 })),
);

/** Rows from few values, so that names and codes collide and are left out. */
const sheetArbitrary = fc
  .array(
    fc.tuple(
      fc.constantFrom('', 'Garage', 'Attic'),
      fc.constantFrom('', 'Rack', 'Floor'),
      fc.constantFrom('B001', 'B002', 'B004', 'Xmas', 'Tools'),
      fc.constantFrom('', 'Xmas', 'Tools'),
      fc.constantFrom('', 'Tape', 'Saw', 'Lights'),
    ),
    { maxLength: 10 },
  )
  .map((rows) => encodeLines('Location,Shelf,Bin,Label,Item', ...rows.map((row) => row.join(','))));

function listCsvContent(store) {
  return store.getSnapshot().locations.map((location) => ({
    name: location.name,
    shelves: location.shelves.map((shelf) => ({
      name: shelf.name,
      bins: shelf.bins.map(({ code, labelAlias, items }) => ({
        code,
        labelAlias,
        items: items.map((item) => pick(item, 'name', 'brand', 'quantity')),
      })),
    })),
  }));
}

async function openUnlockedStore() {
  const store = await openTestStore();
  store.setUnlocked(true);
  return store;
}

async function expectCsvRoundTrip(locations, delimiter) {
  const source = await openTestStore({ locations });
  const target = await openUnlockedStore();
  await importCsv(target, formatInventoryCsv(source.getSnapshot().locations, delimiter));
  expect(listCsvContent(target)).toEqual(listCsvContent(source));
}

const readPhotos = ({ photoStore }) =>
  Promise.all(photoStore.listFileRefs().sort().map(photoStore.readBytes));

test('export then import reproduces generated inventories', async () => {
  const property = fc.asyncProperty(
    locationsArbitrary,
    fc.constantFrom(',', ';'),
    expectCsvRoundTrip,
  );
  await fc.assert(property, RUN_OPTIONS);
});

test('export then import reproduces 1,000 items', async () => {
  await expectCsvRoundTrip(generateLocations({ itemCount: 1000 }), ',');
});

test('importing an export into its own inventory adds nothing', async () => {
  const property = fc.asyncProperty(locationsArbitrary, async (locations) => {
    const store = await openTestStore({ locations });
    const snapshot = store.getSnapshot();
    await importCsv(store, formatInventoryCsv(snapshot.locations));
    expect(store.getSnapshot()).toBe(snapshot);
  });
  await fc.assert(property, RUN_OPTIONS);
});

test('importing a sheet again adds nothing, whatever was there before', async () => {
  const property = fc.asyncProperty(sheetArbitrary, sheetArbitrary, async (earlierSheet, sheet) => {
    const store = await openUnlockedStore();
    await importCsv(store, earlierSheet);
    await importCsv(store, sheet);
    const content = listCsvContent(store);
    await importCsv(store, sheet);
    expect(listCsvContent(store)).toEqual(content);
  });
  await fc.assert(property, { numRuns: 300 });
});

test('backup then restore reproduces the records and photos of generated inventories', async () => {
  const property = fc.asyncProperty(locationsArbitrary, async (locations) => {
    const source = await openDataDevice({ locations });
    const target = await openDataDevice();
    await restoreBackupBytes(target, await createBackupBytes(source));
    expect(target.store.reader.listRecords(OWN_ZONE_ID)).toEqual(
      source.store.reader.listRecords(OWN_ZONE_ID),
    );
    expect(await readPhotos(target)).toEqual(await readPhotos(source));
  });
  await fc.assert(property, RUN_OPTIONS);
});

test('a purged bin that a backup brings back reaches a second device with its photo', async () => {
  const harness = await createFakeCloudHarness();
  const phone = await openSyncDevice(await harness.createDevice('owner'));
  const tablet = await openSyncDevice(await harness.createDevice('owner'));
  const fileRef = buildFileRef(1);
  const source = await openDataDevice({
    locations: { Garage: { Rack: [{ items: ['Hammer'], fileRefs: [fileRef] }] } },
  });
  const bytes = await createBackupBytes(source);
  const [bin] = source.store.getSnapshot().bins;
  await restoreBackupBytes(phone, bytes);
  await syncDevices(phone, tablet);
  await tablet.store.run(deleteRecords, { ids: [bin.id] });
  await tablet.store.run(purgeRecords, { targets: [bin] });
  await syncDevices(tablet, phone);

  await restoreBackupBytes(phone, bytes, { shouldRevive: true });
  await syncDevices(phone, tablet);

  expect(tablet.store.getSnapshot().bins).toMatchObject([{ items: [{ name: 'Hammer' }] }]);
  expect(await readPhotos(tablet)).toEqual(await readPhotos(source));
});
