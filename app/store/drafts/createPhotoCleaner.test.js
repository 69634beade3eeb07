import { createPhotoCleaner } from './createPhotoCleaner';
import { openTestDraftStore } from '../../../test/support/openTestDraftStore';
import { deleteRecords } from '../commands/deleteCommands';
import { saveBinContents } from '../commands/itemCommands';
import { purgeRecords } from '../commands/purgeCommands';

let device;
const writeFile = () => device.services.photoStore.importPhoto('file:///camera.jpg');
const listFileRefs = () => device.services.photoStore.listFileRefs();
const launchCleaner = (draftStore = device.draftStore) =>
  createPhotoCleaner({ ...device.services, reader: device.store.reader, draftStore });

async function savePhoto() {
  const photos = [{ fileRef: await writeFile(), takenAt: 1 }];
  await device.store.run(saveBinContents, { binId: device.binId, items: [], photos });
  return device.store.getSnapshot().bins[0].photos[0];
}

beforeEach(async () => {
  device = await openTestDraftStore();
});

test('removes a file that nothing refers to at launch', async () => {
  await writeFile();

  await launchCleaner().removeOrphanedFiles();

  expect(listFileRefs()).toEqual([]);
});

test('keeps the file of a deleted photo, which can still be restored', async () => {
  const { id, fileRef } = await savePhoto();
  await device.store.run(deleteRecords, { ids: [id] });

  await launchCleaner().removeOrphanedFiles();

  expect(listFileRefs()).toEqual([fileRef]);
});

test('keeps the file of a draft', async () => {
  await device.addPhoto();

  await launchCleaner(await device.restartDraftStore()).removeOrphanedFiles();

  expect(listFileRefs()).toHaveLength(1);
});

test('keeps a new file whose record is not committed yet', async () => {
  const cleaner = launchCleaner();
  const fileRef = await writeFile();

  await cleaner.removeOrphanedFiles();
  await cleaner.removeOrphanedFiles();

  expect(listFileRefs()).toEqual([fileRef]);
});

test('removes a file once its zone has left the device', async () => {
  await savePhoto();
  const cleaner = launchCleaner();
  await cleaner.removeOrphanedFiles();
  await device.store.run((transaction) => transaction.removeZone('own'));

  await cleaner.removeOrphanedFiles();

  expect(listFileRefs()).toEqual([]);
});

test('removes nothing when the drafts cannot be read', async () => {
  await device.addPhoto();
  device.services.keyValueStore.read = () => Promise.reject(new Error('I/O error'));

  await launchCleaner(await device.restartDraftStore()).removeOrphanedFiles();

  expect(listFileRefs()).toHaveLength(1);
});

test('removes the file of a draft once its zone has left the device', async () => {
  const cleaner = launchCleaner();
  await device.addPhoto();
  await device.store.run((transaction) => transaction.removeZone('own'));

  await cleaner.removeOrphanedFiles();

  expect(listFileRefs()).toEqual([]);
});

test('removes the file of a draft once its bin is removed for good', async () => {
  const cleaner = launchCleaner();
  await device.addPhoto();
  await device.store.run(deleteRecords, { ids: [device.binId] });
  await device.store.run(purgeRecords, { targets: [{ zoneId: 'own', id: device.binId }] });

  await cleaner.removeOrphanedFiles();

  expect(listFileRefs()).toEqual([]);
});

test('keeps the draft of a shared bin whose copy in the own zone is removed for good', async () => {
  await device.addPhoto();
  await device.store.run(({ reader, putRecord, putZone }) => {
    putZone({ id: 'ana', role: 'editor', ownerName: 'Ana' });
    reader.listRecords('own').forEach((record) => putRecord({ ...record, zoneId: 'ana' }));
  });
  await device.store.run(deleteRecords, { ids: [device.binId] });
  await device.store.run(purgeRecords, { targets: [{ zoneId: 'own', id: device.binId }] });

  await launchCleaner(await device.restartDraftStore()).removeOrphanedFiles();

  expect(listFileRefs()).toHaveLength(1);
});
