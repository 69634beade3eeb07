import { openSyncDevice, syncDevices } from '../../../test/support/openSyncDevice';
import { seedInventory } from '../../../test/support/seedInventory';
import { setUpDriveTest } from '../../../test/support/setUpDriveTest';
import { createShelf } from '../../store/commands/shelfCommands';

const context = setUpDriveTest();

const addLocation = ({ store }, locationName, zoneId) =>
  store.run(createShelf, { name: 'Rack', locationName, zoneId });
const listLocationNames = ({ store }) =>
  store
    .getSnapshot()
    .locations.map(({ name }) => name)
    .sort();
const openDevice = async (userName) => openSyncDevice(await context.createDevice(userName));

/** Resolves to the photo's fileRef. */
async function addBinWithPhoto({ photoStore, store }) {
  const fileRef = await photoStore.importPhoto('file:///camera/openBin.jpg');
  await store.run(seedInventory, { locations: { Garage: { Rack: [{ fileRefs: [fileRef] }] } } });
  return fileRef;
}

test('syncs with one request when nothing changed', async () => {
  const phone = await openSyncDevice(context.phone);
  await addLocation(phone, 'Garage');
  await syncDevices(phone, phone);
  expect(await context.recordRequests(() => syncDevices(phone))).toHaveLength(1);
});

test('keeps the bins of two phones that connect at the same moment in one file', async () => {
  const [phone, tablet] = [await openDevice('Ben'), await openDevice('Ben')];
  await addLocation(phone, 'Garage');
  await addLocation(tablet, 'Attic');
  await Promise.all([syncDevices(phone), syncDevices(tablet)]);
  await syncDevices(phone, tablet);
  expect([phone, tablet].map(listLocationNames)).toEqual(Array(2).fill(['Attic', 'Garage']));
  expect(context.drive.listFiles('inventory').map(({ owner }) => owner.name)).toEqual([
    'Ana',
    'Ben',
  ]);
});

test('publishes rows again after the file was reverted', async () => {
  const phone = await openSyncDevice(context.phone);
  await addLocation(phone, 'Garage');
  await syncDevices(phone);
  const olderBytes = context.getInventoryFile().bytes;
  await addLocation(phone, 'Attic');
  await syncDevices(phone);
  context.replaceContent(context.getInventoryFile(), olderBytes);
  const tablet = await openDevice('Ana');
  await syncDevices(phone, tablet);
  expect(listLocationNames(tablet)).toEqual(['Attic', 'Garage']);
});

test("sends a member's waiting edit once the files are picked again", async () => {
  const phone = await openSyncDevice(context.phone);
  const { member: memberDevice, zoneId } = await context.addMember();
  const member = await openSyncDevice(memberDevice);
  await syncDevices(member);
  await addLocation(member, 'Shed', zoneId);
  context.drive.revokeConsent(context.drive.getUser('Ben'));
  await member.cloudStore.connection.connect();
  await syncDevices(member);
  expect(member.engine.getStatus()).toMatchObject({
    unconfirmedZoneIds: [zoneId],
    pendingCount: 2,
  });
  await member.cloudStore.connection.confirmZoneAccess({ zoneId });
  await syncDevices(member, phone);
  expect(listLocationNames(phone)).toEqual(['Shed']);
});

test('uploads photos again after their pack was deleted for good', async () => {
  const phone = await openSyncDevice(context.phone);
  await addBinWithPhoto(phone);
  await syncDevices(phone);
  context.drive.listFiles('photos').forEach(context.deleteFile);
  await syncDevices(phone, phone);
  expect(context.drive.listFiles('photos').filter(({ bytes }) => bytes.length > 0)).toHaveLength(1);
});

describe('a database restored from a backup', () => {
  /** The backup holds the database and the key-value store, and no photo files. */
  async function restoreBackup({ database, keyValueStore }) {
    return openSyncDevice({ ...(await context.createDevice('Ana', { keyValueStore })), database });
  }

  test('merges with what another device saved since', async () => {
    const [phone, tablet] = [await openSyncDevice(context.phone), await openDevice('Ana')];
    await addLocation(phone, 'Garage');
    await syncDevices(phone);
    await addLocation(phone, 'Shed');
    await addLocation(tablet, 'Attic');
    await syncDevices(tablet);
    await syncDevices(await restoreBackup(phone), tablet);
    expect(listLocationNames(tablet)).toEqual(['Attic', 'Garage', 'Shed']);
  });

  describe('with a photo', () => {
    let phone;
    let fileRef;
    beforeEach(async () => {
      phone = await openSyncDevice(context.phone);
      fileRef = await addBinWithPhoto(phone);
    });

    test('downloads it when a screen asks', async () => {
      await syncDevices(phone);
      const device = await restoreBackup(phone);
      device.engine.requestPhoto(device.store.getSnapshot().bins[0].photos[0]);
      await syncDevices(device);
      expect(device.photoStore.listFileRefs()).toEqual([fileRef]);
    });

    test('is up to date although the file never reached Drive', async () => {
      const device = await restoreBackup(phone);
      await syncDevices(device);
      expect(device.engine.getStatus().state).toBe('upToDate');
    });
  });
});
