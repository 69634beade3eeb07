import { strToU8 } from 'fflate';
import times from 'lodash/times';
import { randomBytes, randomUUID } from 'node:crypto';

import { isDownload, isUpload } from '../../../test/support/createDriveHarness';
import { setUpDriveTest } from '../../../test/support/setUpDriveTest';
import { OWN_ZONE_ID } from '../../utils/records/recordTypes';

const context = setUpDriveTest();
const BIN_ID = randomUUID();
const LARGE_BYTE_COUNT = 5.5e6;

const toRequest = (...photos) => ({ zoneId: OWN_ZONE_ID, photos });
const getFilledPack = () => context.drive.listFiles('photos').find(({ bytes }) => bytes.length > 0);

async function takePhoto(device, byteCount = 100) {
  const id = randomUUID();
  const photo = { id, binId: BIN_ID, fileRef: `${id}.jpg`, bytes: randomBytes(byteCount) };
  await device.photoStore.writeBytes(photo.fileRef, photo.bytes);
  return photo;
}

async function uploadNewPhoto(device, byteCount) {
  const photo = await takePhoto(device, byteCount);
  await device.cloudStore.uploadPhotos(toRequest(photo));
  return photo;
}

async function createTablet() {
  const tablet = await context.createDevice('Ana');
  await tablet.cloudStore.listZones();
  return tablet;
}

/** Resolves to whether `device` downloads exactly the photo's bytes. */
async function downloadsIntact(device, photo) {
  await device.cloudStore.downloadPhotos(toRequest(photo));
  return photo.bytes.equals(await device.photoStore.readBytes(photo.fileRef));
}

describe('upload', () => {
  test('sends the reduced image', async () => {
    const reducedBytes = Buffer.from('reduced');
    context.phone.photoStore.readReducedBytes = async () => reducedBytes;
    const photo = await uploadNewPhoto(context.phone);
    expect(await downloadsIntact(await createTablet(), { ...photo, bytes: reducedBytes })).toBe(
      true,
    );
  });

  test("sends a bin's photos in one request", async () => {
    const photos = await Promise.all(times(6, () => takePhoto(context.phone)));
    const requests = await context.recordRequests(() =>
      context.phone.cloudStore.uploadPhotos(toRequest(...photos)),
    );
    expect(requests.filter(isUpload)).toHaveLength(1);
  });

  test('reports a missing local file and sends the others', async () => {
    const photos = [await takePhoto(context.phone), await takePhoto(context.phone)];
    await context.phone.photoStore.removePhoto(photos[0].fileRef);
    const results = await context.phone.cloudStore.uploadPhotos(toRequest(...photos));
    expect(results.map(({ code }) => code)).toEqual(['PHOTO_MISSING', null]);
  });

  test('needs no local file for a photo that the pack holds', async () => {
    const photo = await uploadNewPhoto(context.phone);
    const results = await (await createTablet()).cloudStore.uploadPhotos(toRequest(photo));
    expect(results).toEqual([{ id: photo.id, code: null }]);
  });

  test("rejects a viewer's photo", async () => {
    const { member, zoneId } = await context.addMember('viewer');
    const request = { zoneId, photos: [await takePhoto(member)] };
    await expect(member.cloudStore.uploadPhotos(request)).rejects.toMatchObject({
      code: 'READ_ONLY',
    });
  });

  test('leaves an unreadable pack as it is', async () => {
    await uploadNewPhoto(context.phone);
    const foreignBytes = strToU8('A shopping list');
    context.replaceContent(getFilledPack(), foreignBytes);
    await uploadNewPhoto(context.phone);
    expect(getFilledPack().bytes).toBe(foreignBytes);
  });

  test('sends a pack above 5 MB intact', async () => {
    const photo = await uploadNewPhoto(context.phone, LARGE_BYTE_COUNT);
    expect(await downloadsIntact(await createTablet(), photo)).toBe(true);
  });

  test.each([
    ['a simple upload', 100, isUpload],
    ['a resumable upload', LARGE_BYTE_COUNT, ({ url }) => url.includes('upload_id')],
  ])('keeps a photo that another device adds during %s', async (_name, byteCount, isMatch) => {
    const tablet = await createTablet();
    let tabletPhoto;
    context.drive.interceptOnce(isMatch, async (createResponse) => {
      tabletPhoto = await uploadNewPhoto(tablet);
      return createResponse();
    });
    await uploadNewPhoto(context.phone, byteCount);
    expect(await downloadsIntact(context.phone, tabletPhoto)).toBe(true);
  });
});

describe('download', () => {
  test('transfers one photo and not its pack', async () => {
    await uploadNewPhoto(context.phone, 500000);
    const photo = await uploadNewPhoto(context.phone, 50000);
    const tablet = await createTablet();
    const requests = await context.recordRequests(() => downloadsIntact(tablet, photo));
    const byteCounts = requests.filter(isDownload).map((request) => request.receivedByteCount);
    expect(Math.max(...byteCounts)).toBe(50000);
  });

  test('reads a header that exceeds the first range', async () => {
    const photos = await Promise.all(times(500, () => takePhoto(context.phone)));
    await context.phone.cloudStore.uploadPhotos(toRequest(...photos));
    expect(await downloadsIntact(await createTablet(), photos.at(-1))).toBe(true);
  });

  test('saves the right bytes when the pack changes after its header was read', async () => {
    const [first, second] = [
      await uploadNewPhoto(context.phone),
      await uploadNewPhoto(context.phone),
    ];
    await uploadNewPhoto(context.phone, 1000);
    const tablet = await createTablet();
    await downloadsIntact(tablet, first);
    context.drive.interceptOnce(isDownload, async (createResponse) => {
      await context.phone.cloudStore.deletePhotos(toRequest(first));
      return createResponse();
    });
    expect(await downloadsIntact(tablet, second)).toBe(true);
  });
});
