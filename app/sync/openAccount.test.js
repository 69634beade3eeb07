import { syncDevices } from '../../test/support/openSyncDevice';
import { seedInventory } from '../../test/support/seedInventory';
import {
  addItem,
  addPhoto,
  getNotices,
  listItemNames,
  openHousehold,
  openPhone,
  openTwoDevices,
} from '../../test/support/syncFixtures';

const listLocationNames = ({ store }) => store.getSnapshot().locations.map(({ name }) => name);

/** Ana's synced phone, now signed in as Eva, whose own device holds an attic. */
async function switchToEva() {
  const { cloud, phone, addDevice } = await openTwoDevices();
  const fileRef = await addPhoto(phone);
  const evaPhone = await addDevice('Eva');
  await evaPhone.store.run(seedInventory, { locations: { Attic: {} } });
  await syncDevices(phone, evaPhone);
  phone.cloudStore.signIn('Eva');
  await syncDevices(phone, evaPhone);
  return { cloud, phone, evaPhone, fileRef };
}

test('makes no request and logs nothing while signed out', async () => {
  const { phone } = await openPhone();
  phone.cloudStore.signOut();
  await syncDevices(phone);
  expect(phone.engine.getStatus().state).toBe('signedOut');
  expect([...phone.cloudStore.calls, ...phone.logger.warnings]).toEqual([]);
});

test('pauses after an account switch and uploads nothing', async () => {
  const { phone, evaPhone } = await switchToEva();
  expect(phone.engine.getStatus().state).toBe('accountChanged');
  expect(listLocationNames(evaPhone)).toEqual(['Attic']);
});

test('resumes when the first account returns', async () => {
  const { phone } = await switchToEva();
  phone.cloudStore.signIn('Ana');
  await syncDevices(phone);
  expect(phone.engine.getStatus().state).toBe('upToDate');
});

test('copies rows and photos to the new account when the user chooses to', async () => {
  const { phone, evaPhone, fileRef } = await switchToEva();
  await phone.engine.acceptAccount({ shouldKeepRecords: true });
  await syncDevices(phone, evaPhone);
  expect(listLocationNames(evaPhone)).toEqual(['Attic', 'Garage']);
  expect(evaPhone.photoStore.listFileRefs()).toEqual([fileRef]);
});

test("replaces rows and photos with the new account's when the user chooses to", async () => {
  const { phone } = await switchToEva();
  await phone.engine.acceptAccount({ shouldKeepRecords: false });
  await syncDevices(phone);
  expect(listLocationNames(phone)).toEqual(['Attic']);
  expect(phone.photoStore.listFileRefs()).toEqual([]);
});

test('follows an account switch without asking when the device holds nothing', async () => {
  const { phone, addDevice } = await openPhone();
  const emptyPhone = await addDevice('Eva');
  await syncDevices(phone, emptyPhone);
  emptyPhone.cloudStore.signIn('Ana');
  await syncDevices(emptyPhone);
  expect(listItemNames(emptyPhone)).toEqual(['Hammer', 'Saw']);
});

test('uploads nothing to an account that signed in between the pull and the push', async () => {
  const { cloud, phone } = await openTwoDevices();
  await addItem(phone, 'Drill');
  phone.cloudStore.interceptOnce('read', (request, send) =>
    send().finally(() => phone.cloudStore.signIn('Eva')),
  );
  await syncDevices(phone);
  expect(cloud.getZone('Eva').listRecords()).toEqual([]);
});

test('keeps a shared zone that an account that signed in during the sync does not list', async () => {
  const { member } = await openHousehold('viewer');
  member.cloudStore.interceptOnce('listZones', (request, send) => {
    member.cloudStore.signIn('Eva');
    return send();
  });
  await syncDevices(member);
  expect(listLocationNames(member)).toEqual(['Garage']);
});

test("does not list a shared zone's uploaded photos as unsent after copying to a new account", async () => {
  const { member } = await openHousehold('editor');
  await addPhoto(member);
  await syncDevices(member);
  member.cloudStore.signIn('Eva');
  await member.engine.acceptAccount({ shouldKeepRecords: true });
  expect(getNotices(member)).toMatchObject([{ kind: 'accessEnded' }]);
});
