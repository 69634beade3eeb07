import { openSyncDevice, syncDevices } from '../../test/support/openSyncDevice';
import {
  addItem,
  addPhoto,
  getBin,
  listItemNames,
  listRequests,
  openHousehold,
  openTwoDevices,
} from '../../test/support/syncFixtures';
import { deleteRecords } from '../store/commands/deleteCommands';
import { purgeRecords } from '../store/commands/purgeCommands';

let cloud;
let phone;
let tablet;
let fileRef;

beforeEach(async () => {
  ({ cloud, phone, tablet } = await openTwoDevices());
  fileRef = await addPhoto(phone);
});

const listCloudPhotoIds = () => Object.keys(cloud.getZone('Ana').state.photosById);

async function purgePhoto(device) {
  const [{ zoneId, id }] = getBin(device).photos;
  await device.store.run(deleteRecords, { ids: [id] });
  await device.store.run(purgeRecords, { targets: [{ zoneId, id }] });
}

test("gives another device a photo's file", async () => {
  await syncDevices(phone, tablet);
  expect(await tablet.photoStore.readBytes(fileRef)).toEqual(
    await phone.photoStore.readBytes(fileRef),
  );
});

test('uploads a file once, also across a restart', async () => {
  await syncDevices(phone, tablet, tablet);
  await syncDevices(await openSyncDevice(phone));
  const uploads = [phone, tablet].flatMap((device) => listRequests(device, 'uploadPhotos'));
  expect(uploads).toHaveLength(1);
});

test('syncs rows while a photo upload is still running', async () => {
  const hasUploadStarted = new Promise((resolve) => {
    phone.cloudStore.intercept('uploadPhotos', () => new Promise(() => resolve()));
  });
  await phone.engine.syncNow();
  await hasUploadStarted;
  await addItem(phone, 'Drill');
  await phone.engine.syncNow();
  await syncDevices(tablet);
  expect(listItemNames(tablet)).toContain('Drill');
});

test('downloads a file that was uploaded after its row arrived', async () => {
  const stopFailing = phone.cloudStore.failCalls('uploadPhotos', 'CLOUD_UNAVAILABLE');
  await syncDevices(phone, tablet);
  stopFailing();
  await syncDevices(phone, tablet);
  expect(tablet.photoStore.listFileRefs()).toEqual([fileRef]);
});

test('reports full storage when only the photos do not fit', async () => {
  phone.cloudStore.failCalls('uploadPhotos', 'STORAGE_FULL');
  await syncDevices(phone);
  expect(phone.engine.getStatus()).toMatchObject({ state: 'storageFull', pendingCount: 0 });
});

test('stops reporting offline as soon as an interrupted upload resumes', async () => {
  phone.cloudStore.failCalls('uploadPhotos', 'OFFLINE');
  await syncDevices(phone);
  phone.cloudStore.intercept('uploadPhotos', () => new Promise(() => {}));
  await phone.engine.syncNow();
  expect(phone.engine.getStatus().errorCode).toBeNull();
});

test('stays up to date when a file is neither on the device nor in the cloud', async () => {
  await phone.photoStore.removePhoto(fileRef);
  await syncDevices(phone);
  expect(phone.engine.getStatus().state).toBe('upToDate');
});

describe('on demand', () => {
  beforeEach(() => {
    tablet.cloudStore.photoDownloadMode = 'onDemand';
    return syncDevices(phone, tablet);
  });

  test('downloads no file that was not requested', () => {
    expect(listRequests(tablet, 'downloadPhotos')).toEqual([]);
  });

  test('downloads a requested file', async () => {
    tablet.engine.requestPhoto(getBin(tablet).photos[0]);
    await tablet.engine.syncPhotos();
    expect(tablet.photoStore.listFileRefs()).toEqual([fileRef]);
  });
});

describe('a deleted photo', () => {
  beforeEach(() => syncDevices(phone, tablet));

  test('keeps its files while it can be restored', async () => {
    await phone.store.run(deleteRecords, { ids: [getBin(phone).photos[0].id] });
    await syncDevices(phone, tablet);
    expect(tablet.photoStore.listFileRefs()).toEqual([fileRef]);
    expect(listCloudPhotoIds()).toHaveLength(1);
  });

  test('loses its file on every device when removed for good', async () => {
    await purgePhoto(phone);
    await syncDevices(phone, tablet);
    expect([phone, tablet].flatMap(({ photoStore }) => photoStore.listFileRefs())).toEqual([]);
  });

  test('loses its cloud file when removed for good offline, after a restart', async () => {
    phone.network.setOnline(false);
    await purgePhoto(phone);
    await syncDevices(phone);
    phone.network.setOnline(true);
    await syncDevices(await openSyncDevice(phone));
    expect(listCloudPhotoIds()).toEqual([]);
  });
});

test('gives back the file of a photo whose removal the cloud refused', async () => {
  const { cloud: householdCloud, member } = await openHousehold('editor');
  const memberFileRef = await addPhoto(member);
  await syncDevices(member);
  await purgePhoto(member);
  await member.engine.syncPhotos();
  householdCloud.putParticipant('Ana', { userName: 'Ben', role: 'viewer' });
  await syncDevices(member);
  expect(member.photoStore.listFileRefs()).toEqual([memberFileRef]);
});
