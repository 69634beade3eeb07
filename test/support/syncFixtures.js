import { createFakeCloudHarness } from './createFakeCloudHarness';
import { openSyncDevice, syncDevices } from './openSyncDevice';
import { getBinByCode, getItemNames } from './openTestStore';
import { seedInventory } from './seedInventory';
import { deleteRecords } from '../../app/store/commands/deleteCommands';
import { saveBinContents } from '../../app/store/commands/itemCommands';
import { listNotices } from '../../app/sync/syncMetadata';

export const GARAGE = {
  Garage: { 'Top shelf': [{ code: 'B001', items: ['Hammer', 'Saw'] }], Floor: [] },
};

/** Ana's `phone`, holding `locations` that it has not synced yet, on a new fake `cloud`. */
export async function openPhone({ locations = GARAGE, maxBatchSize } = {}) {
  const harness = await createFakeCloudHarness({ maxBatchSize });
  const addDevice = async (userName, services) =>
    openSyncDevice({ ...(await harness.createDevice(userName)), ...services });
  const phone = await addDevice('Ana');
  await phone.store.run(seedInventory, { locations });
  return { cloud: harness.cloud, addDevice, phone };
}

/** Ana's `phone` and `tablet`, synced. */
export async function openTwoDevices(options) {
  const fixture = await openPhone(options);
  const tablet = await fixture.addDevice('Ana');
  await syncDevices(fixture.phone, tablet);
  return { ...fixture, tablet };
}

/** Ana's `phone` and the `member` Ben, synced. `zoneId` is his id for her zone. */
export async function openHousehold(role, options) {
  const fixture = await openPhone(options);
  const member = await fixture.addDevice('Ben');
  const zoneId = fixture.cloud.putParticipant('Ana', { userName: 'Ben', role });
  await syncDevices(fixture.phone, member);
  return { ...fixture, member, zoneId };
}

// The functions below act on bin B001 of a device.

export const getBin = ({ store }) => getBinByCode(store.getSnapshot(), 'B001');
export const listItemNames = (device) => getItemNames(getBin(device));

export function addItem(device, name) {
  return device.store.run(saveBinContents, { binId: getBin(device).id, items: [{ name }] });
}

export function renameFirstItem(device, name) {
  const { id: binId, items } = getBin(device);
  const input = { binId, originalItems: [items[0]], items: [{ ...items[0], name }] };
  return device.store.run(saveBinContents, input);
}

/** Resolves to the new photo's fileRef. */
export async function addPhoto(device) {
  const fileRef = await device.photoStore.importPhoto('file:///camera/openBin.jpg');
  const input = { binId: getBin(device).id, items: [], photos: [{ fileRef, takenAt: 1000 }] };
  await device.store.run(saveBinContents, input);
  return fileRef;
}

export const deleteBin = (device) => device.store.run(deleteRecords, { ids: [getBin(device).id] });

export const getNotices = ({ store }) => listNotices(store.reader);

/** Returns the requests that the device's fake CloudStore received for `method`. */
export function listRequests({ cloudStore }, method) {
  return cloudStore.calls.filter((call) => call.method === method).map(({ request }) => request);
}
