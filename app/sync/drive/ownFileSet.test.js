import { PACK_COUNT } from './fileSet';
import { readRecords, savePhotoRecord, saveRecord } from '../../../test/support/cloudRequests';
import { setUpDriveTest } from '../../../test/support/setUpDriveTest';

const context = setUpDriveTest();
const FILE_COUNT_WITH_FOLDER = PACK_COUNT + 2;

const countFiles = (name) =>
  context.drive.listFiles('').filter(({ owner }) => owner.name === name).length;

describe('creation', () => {
  test('leaves one set when two phones create it at once', async () => {
    const devices = [await context.createDevice('Ben'), await context.createDevice('Ben')];
    await Promise.all(devices.map(({ cloudStore }) => cloudStore.createOwnZone()));
    expect(countFiles('Ben')).toBe(FILE_COUNT_WITH_FOLDER);
  });

  test('continues an interrupted attempt with the same files', async () => {
    const device = await context.createDevice('Ben');
    context.drive.interceptOnce(
      ({ body }) => body.includes('photos-3'),
      (createResponse) => createResponse() && null,
    );
    await expect(device.cloudStore.createOwnZone()).rejects.toThrow();
    await device.restart().cloudStore.createOwnZone();
    expect(countFiles('Ben')).toBe(FILE_COUNT_WITH_FOLDER);
  });

  test('lets no editor share the files', () => {
    expect(context.drive.listFiles('').filter((file) => file.writersCanShare)).toEqual([]);
  });
});

describe('a second set created while listings lagged', () => {
  let tablet;
  beforeEach(async () => {
    context.drive.settings.isListed = () => false;
    tablet = await context.createDevice('Ana');
    await tablet.cloudStore.createOwnZone();
  });

  function endLag() {
    context.drive.settings.isListed = () => true;
  }

  test('is trashed', async () => {
    endLag();
    await context.phone.cloudStore.listZones();
    expect(countFiles('Ana')).toBe(FILE_COUNT_WITH_FOLDER);
  });

  test('gives its rows to the first', async () => {
    await saveRecord(context.phone);
    await saveRecord(tablet);
    endLag();
    expect((await readRecords(context.phone)).records).toHaveLength(2);
  });

  test('gives its photos to the first', async () => {
    const request = await savePhotoRecord(tablet);
    await tablet.cloudStore.uploadPhotos(request);
    endLag();
    await context.phone.cloudStore.listZones();
    expect(await context.phone.cloudStore.downloadPhotos(request)).toMatchObject([{ code: null }]);
  });

  test('makes its device read the first from the start', async () => {
    await saveRecord(tablet);
    const { cursor } = await readRecords(tablet);
    endLag();
    await context.phone.cloudStore.listZones();
    await expect(readRecords(tablet, { cursor })).rejects.toMatchObject({ code: 'CURSOR_EXPIRED' });
  });
});

describe.each([
  ['a trashed folder', () => context.trashFile(context.drive.listFiles('Lidless')[0])],
  ['a trashed inventory file', () => context.trashFile(context.getInventoryFile())],
])('%s', (_description, trashFiles) => {
  test('fails a read with ZONE_DELETED_BY_USER', async () => {
    trashFiles();
    await expect(readRecords(context.phone)).rejects.toMatchObject({
      code: 'ZONE_DELETED_BY_USER',
    });
  });

  test('is restored with its rows and members by createOwnZone', async () => {
    const record = await saveRecord(context.phone);
    const { member, zoneId } = await context.addMember();
    trashFiles();
    await context.phone.cloudStore.createOwnZone();
    expect((await readRecords(member, { zoneId })).records).toEqual([record]);
  });
});

test('creates a new set after the inventory file was deleted for good', async () => {
  await saveRecord(context.phone);
  context.deleteFile(context.getInventoryFile());
  await context.phone.cloudStore.createOwnZone();
  expect((await readRecords(context.phone)).records).toEqual([]);
});

describe('packs', () => {
  test('takes a pack out of the trash', async () => {
    context.trashFile(context.drive.listFiles('photos-2')[0]);
    await context.phone.cloudStore.listZones();
    expect(context.drive.listFiles('photos-2')).toHaveLength(1);
  });

  test('replaces packs that were deleted for good', async () => {
    context.drive.listFiles('photos').forEach(context.deleteFile);
    const request = await savePhotoRecord(context.phone);
    expect(await context.phone.cloudStore.uploadPhotos(request)).toMatchObject([{ code: null }]);
  });

  describe('a member after a replacement', () => {
    let member;
    let request;
    beforeEach(async () => {
      let zoneId;
      ({ member, zoneId } = await context.addMember());
      context.drive.listFiles('photos').forEach(context.deleteFile);
      await context.phone.cloudStore.listZones();
      request = await savePhotoRecord(member, zoneId);
    });

    test('gets ACCESS_UNCONFIRMED for photos', async () => {
      const results = await member.cloudStore.uploadPhotos(request);
      expect(results).toMatchObject([{ code: 'ACCESS_UNCONFIRMED' }]);
    });

    test('uploads after picking the new packs', async () => {
      await member.cloudStore.connection.confirmZoneAccess(request);
      expect(await member.cloudStore.uploadPhotos(request)).toMatchObject([{ code: null }]);
    });
  });
});
