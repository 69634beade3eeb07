import { savePhotoRecord } from '../../../test/support/cloudRequests';
import { openCloudKitPhone } from '../../../test/support/createCloudKitHarness';

async function uploadPhoto() {
  const { phone, createDevice } = await openCloudKitPhone();
  const request = await savePhotoRecord(phone);
  await phone.cloudStore.uploadPhotos(request);
  return { request, tablet: await createDevice('Ana') };
}

test('answers PHOTO_MISSING for an upload whose file is not on the device', async () => {
  const { request, tablet } = await uploadPhoto();
  expect(await tablet.cloudStore.uploadPhotos(request)).toMatchObject([{ code: 'PHOTO_MISSING' }]);
});

test('answers STORAGE_FULL for an upload over the quota', async () => {
  const { phone, container } = await openCloudKitPhone();
  const request = await savePhotoRecord(phone);
  container.getAccount('Ana').isStorageFull = true;
  expect(await phone.cloudStore.uploadPhotos(request)).toMatchObject([{ code: 'STORAGE_FULL' }]);
});

test('uploads more photos than one request may hold', async () => {
  const { phone } = await openCloudKitPhone();
  const {
    zoneId,
    photos: [photo],
  } = await savePhotoRecord(phone);
  const photos = Array.from({ length: 401 }, (_value, index) => ({ ...photo, id: `${index}` }));
  const results = await phone.cloudStore.uploadPhotos({ zoneId, photos });
  expect(results).toEqual(photos.map(({ id }) => ({ id, code: null })));
});

test('removes the temporary copy of a downloaded asset', async () => {
  const { request, tablet } = await uploadPhoto();
  await tablet.cloudStore.downloadPhotos(request);
  expect(tablet.system.assetFileUris.size).toBe(0);
});

test('answers PHOTO_WRITE_FAILED when the device cannot store a download', async () => {
  const { request, tablet } = await uploadPhoto();
  jest.spyOn(tablet.photoStore, 'copyPhoto').mockRejectedValue(new Error('disk is full'));
  expect(await tablet.cloudStore.downloadPhotos(request)).toMatchObject([
    { code: 'PHOTO_WRITE_FAILED' },
  ]);
});

test("rejects a viewer's deletion with READ_ONLY", async () => {
  const { phone, createDevice, acceptInvitation } = await openCloudKitPhone();
  const memberDevice = await createDevice('Ben');
  const zoneId = await acceptInvitation({ ownerDevice: phone, memberDevice, role: 'viewer' });
  const request = { ...(await savePhotoRecord(phone)), zoneId };
  await expect(memberDevice.cloudStore.deletePhotos(request)).rejects.toMatchObject({
    code: 'READ_ONLY',
  });
});
