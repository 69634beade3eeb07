import { assignNewBinCode, createBin, setBinAlias } from './binCommands';
import { deleteRecords } from './deleteCommands';
import { getBinByCode, getShelfByName, openTestStore } from '../../../test/support/openTestStore';

const buildBins = (count) => Array.from({ length: count }, () => ({}));
const buildZone = (role) => ({ id: 'ana', role, ownerName: 'Ana' });

async function openShelf(bins, zone) {
  const store = await openTestStore({ locations: { Garage: { Top: bins } }, zone });
  const snapshot = store.getSnapshot();
  const addBin = () => store.run(createBin, { shelfId: getShelfByName(snapshot, 'Top').id });
  return { store, addBin, binId: snapshot.bins[0]?.id };
}

describe('createBin', () => {
  test('starts at B001', async () => {
    const { addBin } = await openShelf([]);
    expect((await addBin()).code).toBe('B001');
  });

  test('follows B999 with B1000', async () => {
    const { addBin } = await openShelf([{ code: 'B999' }]);
    expect((await addBin()).code).toBe('B1000');
  });

  test('does not give out the code of a deleted bin again', async () => {
    const { store, addBin, binId } = await openShelf([{ code: 'B007' }]);
    await store.run(deleteRecords, { ids: [binId] });
    expect((await addBin()).code).toBe('B008');
  });

  test('refuses a sixth bin while locked', async () => {
    const { addBin } = await openShelf(buildBins(5));
    await expect(addBin()).rejects.toMatchObject({ code: 'FREE_LIMIT' });
  });

  test('accepts a sixth bin once unlocked', async () => {
    const { store, addBin } = await openShelf(buildBins(5));
    store.setUnlocked(true);
    expect((await addBin()).code).toBe('B006');
  });

  test('does not count a deleted bin toward the limit', async () => {
    const { store, addBin, binId } = await openShelf(buildBins(5));
    await store.run(deleteRecords, { ids: [binId] });
    expect((await addBin()).code).toBe('B006');
  });

  test('sends an unlocked editor to the owner of a locked zone', async () => {
    const { store, addBin } = await openShelf(buildBins(5), buildZone('editor'));
    store.setUnlocked(true);
    await expect(addBin()).rejects.toMatchObject({ code: 'OWNER_LIMIT' });
  });

  test('rejects a viewer', async () => {
    const { addBin } = await openShelf(buildBins(5), buildZone('viewer'));
    await expect(addBin()).rejects.toMatchObject({ code: 'READ_ONLY' });
  });
});

describe('setBinAlias', () => {
  test.each([
    ['uppercases and collapses spaces', '  niños   y bebé ', 'NIÑOS Y BEBÉ'],
    ['clears the alias with blank text', '  ', null],
  ])('%s', async (_title, labelAlias, expectedAlias) => {
    const { store, binId } = await openShelf([{ labelAlias: 'OLD' }]);
    await store.run(setBinAlias, { binId, labelAlias });
    expect(store.getSnapshot().binsById.get(binId).labelAlias).toBe(expectedAlias);
  });

  test.each([
    ['longer than 40 characters', 'A'.repeat(41)],
    ['without a letter or digit', '***'],
  ])('rejects an alias %s', async (_title, labelAlias) => {
    const { store, binId } = await openShelf([{}]);
    await expect(store.run(setBinAlias, { binId, labelAlias })).rejects.toMatchObject({
      code: 'INVALID_INPUT',
    });
  });
});

test('assignNewBinCode keeps the id that the QR holds', async () => {
  const { store, binId } = await openShelf([{ code: 'B004' }, { code: 'B004' }]);
  await store.run(assignNewBinCode, { binId });
  expect(getBinByCode(store.getSnapshot(), 'B005').id).toBe(binId);
});
