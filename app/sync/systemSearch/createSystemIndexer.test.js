import { createSystemIndexer } from './createSystemIndexer';
import { createFakeLogger } from '../../../test/fakes/basicFakes';
import { createFakeAssistant } from '../../../test/fakes/createFakeAssistant';
import { createFakeSystemSearch } from '../../../test/fakes/createFakeSystemSearch';
import { getBinByCode, getShelfByName, openTestStore } from '../../../test/support/openTestStore';
import { createTranslator } from '../../locales/createTranslator';
import { deleteRecords } from '../../store/commands/deleteCommands';
import { saveBinContents } from '../../store/commands/itemCommands';
import { renameShelf } from '../../store/commands/shelfCommands';

const LOCATIONS = {
  Garage: {
    'Top shelf': [
      { code: 'B014', items: ['Extension cord', { name: 'Hammer', brand: 'Stanley' }] },
    ],
    Floor: [{ code: 'B002', labelAlias: 'XMAS', items: ['Wreath'] }],
  },
};

/** A device whose inventory is already indexed, with no calls recorded yet. */
async function openIndexedDevice({ zone } = {}) {
  const store = await openTestStore({ locations: LOCATIONS, zone });
  const services = {
    systemSearch: createFakeSystemSearch(),
    assistant: createFakeAssistant(),
    logger: createFakeLogger(),
  };
  let indexer = createSystemIndexer(services);
  const binId = getBinByCode(store.getSnapshot(), 'B014').id;

  const device = {
    ...services,
    store,
    binId,
    getEntry: () => services.systemSearch.entriesById.get(binId),
    addItem: (name) => store.run(saveBinContents, { binId, items: [{ name }] }),
    deleteBin: () => store.run(deleteRecords, { ids: [binId] }),
    updateIndex: (language = 'en') =>
      indexer.updateIndex(
        store.getSnapshot(),
        createTranslator({ language, languageTag: language }),
      ),
    restartApp() {
      indexer = createSystemIndexer(services);
    },
  };
  await device.updateIndex();
  services.systemSearch.calls.length = 0;
  return device;
}

function failOnce(service, functionName) {
  jest.spyOn(service, functionName).mockRejectedValueOnce(new Error(`${functionName} failed`));
}

test('gives an entry the bin and its shelf as title, and its items as keywords', async () => {
  const device = await openIndexedDevice();
  expect(device.getEntry()).toMatchObject({
    title: 'Bin B014 · Top shelf · Garage',
    keywords: ['B014', 'Extension cord', 'Hammer', 'Stanley'],
  });
});

test('indexes only the bin that was saved', async () => {
  const device = await openIndexedDevice();
  await device.addItem('Drill');
  await device.updateIndex();
  expect(device.systemSearch.calls).toEqual([['indexBin', device.binId]]);
});

test('removes a deleted bin', async () => {
  const device = await openIndexedDevice();
  await device.deleteBin();
  await device.updateIndex();
  expect(device.systemSearch.calls).toEqual([['removeBin', device.binId]]);
});

test('follows a renamed shelf', async () => {
  const device = await openIndexedDevice();
  const shelfId = getShelfByName(device.store.getSnapshot(), 'Top shelf').id;
  await device.store.run(renameShelf, { shelfId, name: 'Rack' });
  await device.updateIndex();
  expect(device.getEntry().title).toBe('Bin B014 · Rack · Garage');
});

test('follows a change of language', async () => {
  const device = await openIndexedDevice();
  await device.updateIndex('es');
  expect(device.getEntry().title).toBe('Caja B014 · Top shelf · Garage');
});

test('leaves nothing of a share that was lost', async () => {
  const device = await openIndexedDevice({
    zone: { id: 'shared', role: 'viewer', ownerName: 'Ana' },
  });
  await device.store.run((transaction) => transaction.removeZone('shared'));
  await device.updateIndex();
  expect(device.systemSearch.entriesById.size).toBe(0);
  expect(device.systemSearch.recentEntries).toEqual([]);
  expect(device.assistant.askWhere('hammer')).toBe('That isn’t in any bin.');
});

test('puts the latest bin first among the launcher’s shortcuts', async () => {
  const device = await openIndexedDevice();
  const binId = getBinByCode(device.store.getSnapshot(), 'B002').id;
  await device.store.run(saveBinContents, { binId, items: [{ name: 'Candles' }] });
  await device.updateIndex();
  expect(device.systemSearch.recentEntries.map((entry) => entry.label)).toEqual([
    'Bin XMAS',
    'Bin B014',
  ]);
});

describe('after a restart', () => {
  test('sends nothing when nothing changed', async () => {
    const device = await openIndexedDevice();
    device.restartApp();
    await device.updateIndex();
    expect(device.systemSearch.calls).toEqual([]);
    expect(device.assistant.saveCount).toBe(1);
  });

  test('removes a bin that was deleted before its update could run', async () => {
    const device = await openIndexedDevice();
    await device.deleteBin();
    device.restartApp();
    await device.updateIndex();
    expect(device.getEntry()).toBeUndefined();
  });

  test('removes a deleted bin even when the stored state is gone', async () => {
    const device = await openIndexedDevice();
    await device.deleteBin();
    device.systemSearch.eraseState();
    device.restartApp();
    await device.updateIndex();
    expect(Array.from(device.systemSearch.entriesById.values(), (entry) => entry.label)).toEqual([
      'Bin XMAS',
    ]);
  });

  test('removes a bin whose first indexing was never confirmed', async () => {
    const device = await openIndexedDevice();
    const { systemSearch } = device;
    systemSearch.eraseState();
    device.restartApp();
    const { writeState } = systemSearch;
    jest
      .spyOn(systemSearch, 'writeState')
      .mockImplementationOnce(writeState)
      .mockRejectedValueOnce(new Error('Terminated'));
    await device.updateIndex();

    await device.deleteBin();
    device.restartApp();
    await device.updateIndex();
    expect(device.getEntry()).toBeUndefined();
  });
});

describe('after a failure', () => {
  test('logs it', async () => {
    const device = await openIndexedDevice();
    failOnce(device.systemSearch, 'indexBin');
    await device.addItem('Drill');
    await device.updateIndex();
    expect(device.logger.warnings.map(({ message }) => message)).toEqual([
      `indexBin(${device.binId}) failed`,
    ]);
  });

  test('retries indexBin at the next update', async () => {
    const device = await openIndexedDevice();
    failOnce(device.systemSearch, 'indexBin');
    await device.addItem('Drill');
    await device.updateIndex();
    await device.updateIndex();
    expect(device.getEntry().keywords).toContain('Drill');
  });

  test('retries removeBin at the next update', async () => {
    const device = await openIndexedDevice();
    failOnce(device.systemSearch, 'removeBin');
    await device.deleteBin();
    await device.updateIndex();
    await device.updateIndex();
    expect(device.getEntry()).toBeUndefined();
  });

  test('retries the answers at the next update', async () => {
    const device = await openIndexedDevice();
    failOnce(device.assistant, 'saveAnswers');
    await device.addItem('Drill');
    await device.updateIndex();
    await device.updateIndex();
    expect(device.assistant.askWhere('drill')).toBe('Drill: In bin B014, Top shelf, Garage.');
  });

  test('still removes a deleted bin when the state cannot be written', async () => {
    const device = await openIndexedDevice();
    failOnce(device.systemSearch, 'writeState');
    await device.deleteBin();
    await device.updateIndex();
    expect(device.getEntry()).toBeUndefined();
  });
});
