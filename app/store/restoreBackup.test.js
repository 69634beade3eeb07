import { createBin, setBinAlias } from './commands/binCommands';
import { deleteRecords } from './commands/deleteCommands';
import { purgeRecords } from './commands/purgeCommands';
import { previewRestore } from './restoreBackup';
import { createFakeDatabase } from '../../test/fakes/createFakeDatabase';
import {
  buildFileRef,
  createBackupBytes,
  openBackupBytes,
  openDataDevice,
  restoreBackupBytes,
} from '../../test/support/dataExchange';
import { OWN_ZONE_ID } from '../utils/records/recordTypes';

const fileRef = buildFileRef(1);
const locations = {
  Garage: { Rack: [{ code: 'B014', labelAlias: 'TOOLS', items: ['Hammer'], fileRefs: [fileRef] }] },
};
const restoredBin = { labelAlias: 'TOOLS', items: [{ name: 'Hammer' }], photos: [{ fileRef }] };

async function openBackedUpDevice() {
  const device = await openDataDevice({ locations });
  const {
    bins,
    locations: [location],
  } = device.store.getSnapshot();
  return { ...device, bin: bins[0], location, bytes: await createBackupBytes(device) };
}

async function purgeLocation({ store, photoStore, location }) {
  await store.run(deleteRecords, { ids: [location.id] });
  await store.run(purgeRecords, { targets: [location] });
  await photoStore.removePhoto(fileRef);
}

function markUploaded({ reader, putRecord }) {
  for (const record of reader.listRecords(OWN_ZONE_ID)) {
    putRecord({ ...record, cloudVersion: 'v1', isPending: false });
  }
}

const previewBytes = async (device, bytes) =>
  previewRestore({ ...device, backup: await openBackupBytes(bytes) });

describe('restoreBackup', () => {
  test('keeps an edit made after the backup', async () => {
    const device = await openBackedUpDevice();
    await device.store.run(setBinAlias, { binId: device.bin.id, labelAlias: 'PAINT' });
    await restoreBackupBytes(device, device.bytes);
    expect(device.store.getSnapshot().bins[0].labelAlias).toBe('PAINT');
  });

  test('queues only the changed row for upload, with its cloudVersion', async () => {
    const source = await openBackedUpDevice();
    const target = await openDataDevice();
    await restoreBackupBytes(target, source.bytes);
    await target.store.run(markUploaded);
    await source.store.run(setBinAlias, { binId: source.bin.id, labelAlias: 'PAINT' });

    await restoreBackupBytes(target, await createBackupBytes(source));

    expect(target.store.reader.listPendingRecords(OWN_ZONE_ID)).toMatchObject([
      { id: source.bin.id, cloudVersion: 'v1', fields: { labelAlias: 'PAINT' } },
    ]);
  });

  test('commits nothing the second time', async () => {
    const device = await openBackedUpDevice();
    await purgeLocation(device);
    await restoreBackupBytes(device, device.bytes, { shouldRevive: true });
    const listener = jest.fn();
    device.store.subscribe(listener);
    await restoreBackupBytes(device, device.bytes, { shouldRevive: true });
    expect(listener).not.toHaveBeenCalled();
  });

  test('writes no content or photo of a purged bin without shouldRevive', async () => {
    const device = await openBackedUpDevice();
    await purgeLocation(device);
    await restoreBackupBytes(device, device.bytes);
    expect(JSON.stringify(device.store.reader.listRecords(OWN_ZONE_ID))).not.toContain('Hammer');
    expect(device.photoStore.listFileRefs()).toEqual([]);
  });

  test('brings back a deleted bin with its later edit', async () => {
    const device = await openBackedUpDevice();
    await device.store.run(setBinAlias, { binId: device.bin.id, labelAlias: null });
    await device.store.run(deleteRecords, { ids: [device.bin.id] });
    await restoreBackupBytes(device, device.bytes, { shouldRevive: true });
    expect(device.store.getSnapshot().bins).toMatchObject([{ ...restoredBin, labelAlias: null }]);
  });

  test('brings back a purged location with its names, items and photo files', async () => {
    const device = await openBackedUpDevice();
    await purgeLocation(device);
    await restoreBackupBytes(device, device.bytes, { shouldRevive: true });
    expect(device.store.getSnapshot().locations).toMatchObject([
      { name: 'Garage', shelves: [{ name: 'Rack', bins: [restoredBin] }] },
    ]);
    expect(device.photoStore.listFileRefs()).toEqual([fileRef]);
  });

  test('keeps the code of a purged bin from being given out on the new phone', async () => {
    const source = await openBackedUpDevice();
    await source.store.run(deleteRecords, { ids: [source.bin.id] });
    await source.store.run(purgeRecords, { targets: [source.bin] });
    const target = await openDataDevice();
    await restoreBackupBytes(target, await createBackupBytes(source));
    const { code } = await target.store.run(createBin, { shelfId: source.bin.shelfId });
    expect(code).toBe('B015');
  });

  test('restores past the free limit', async () => {
    const source = await openDataDevice({ locations: { Garage: { Rack: Array(8).fill({}) } } });
    const target = await openDataDevice();
    await restoreBackupBytes(target, await createBackupBytes(source));
    expect(target.store.getSnapshot().bins).toHaveLength(8);
  });

  test('restores a backup of a shared zone into the own zone', async () => {
    const source = await openDataDevice({ locations, zone: { id: 'cabin', role: 'viewer' } });
    const target = await openDataDevice();
    await restoreBackupBytes(target, await createBackupBytes(source, 'cabin'));
    expect(target.store.getSnapshot().bins).toMatchObject([{ zoneId: OWN_ZONE_ID }]);
  });

  test('removes the photo files that it wrote when the commit fails', async () => {
    const { bytes } = await openBackedUpDevice();
    const database = createFakeDatabase();
    const target = await openDataDevice({ database });
    database.fillDisk();
    await expect(restoreBackupBytes(target, bytes)).rejects.toMatchObject({ code: 'WRITE_FAILED' });
    expect(target.photoStore.listFileRefs()).toEqual([]);
  });

  test('writes a photo again that a cleanup removed before the commit', async () => {
    const { bytes } = await openBackedUpDevice();
    const target = await openDataDevice();
    const reportProgress = () => target.photoStore.removePhoto(fileRef);
    await restoreBackupBytes(target, bytes, { reportProgress });
    expect(target.photoStore.listFileRefs()).toEqual([fileRef]);
  });
});

describe('previewRestore', () => {
  test('counts what was deleted since the backup', async () => {
    const device = await openBackedUpDevice();
    await purgeLocation(device);
    const { revivableCounts } = await previewBytes(device, device.bytes);
    expect(revivableCounts).toEqual({ location: 1, shelf: 1, bin: 1 });
  });

  test('counts a photo whose file the backup lacks', async () => {
    const source = await openBackedUpDevice();
    await source.photoStore.removePhoto(fileRef);
    const preview = await previewBytes(await openDataDevice(), await createBackupBytes(source));
    expect(preview).toMatchObject({ photoCount: 0, omittedPhotoCount: 1 });
  });

  test('counts a bin whose code another bin has', async () => {
    const { bytes } = await openBackedUpDevice();
    const preview = await previewBytes(await openDataDevice({ locations }), bytes);
    expect(preview.duplicateCodeCount).toBe(1);
  });

  test('counts a bin that the backup would delete', async () => {
    const source = await openBackedUpDevice();
    const target = await openDataDevice();
    await restoreBackupBytes(target, source.bytes);
    await source.store.run(deleteRecords, { ids: [source.bin.id] });
    const preview = await previewBytes(target, await createBackupBytes(source));
    expect(preview.deletedBinCount).toBe(1);
  });
});
