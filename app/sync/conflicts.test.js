import { syncDevices } from '../../test/support/openSyncDevice';
import { getShelfByName } from '../../test/support/openTestStore';
import { seedInventory } from '../../test/support/seedInventory';
import {
  addItem,
  deleteBin,
  getBin,
  getNotices,
  listItemNames,
  openTwoDevices,
  renameFirstItem,
} from '../../test/support/syncFixtures';
import { createBin } from '../store/commands/binCommands';
import { deleteRecords, restoreRecords } from '../store/commands/deleteCommands';
import { moveBins } from '../store/commands/moveCommands';
import { purgeRecords } from '../store/commands/purgeCommands';
import { buildBinLink, parseBinLink } from '../utils/links/binLinks';
import { OWN_ZONE_ID } from '../utils/records/recordTypes';

const HOUR_MS = 60 * 60 * 1000;

let fixture;
let phone;
let tablet;

beforeEach(async () => {
  fixture = await openTwoDevices();
  ({ phone, tablet } = fixture);
});

const getShelfId = (name) => getShelfByName(phone.store.getSnapshot(), name).id;

function moveBinToFloor(device) {
  const moves = [{ id: getBin(device).id, parentId: getShelfId('Floor') }];
  return device.store.run(moveBins, { moves });
}

function restoreNoticedRecords(device) {
  return device.store.run(restoreRecords, { ids: getNotices(device)[0].recordIds });
}

describe('one device deletes a bin while another adds items to it offline', () => {
  test('tells the second device', async () => {
    const { createdItemIds } = await addItem(tablet, 'Drill');
    await deleteBin(phone);
    await syncDevices(phone, tablet);
    expect(getNotices(tablet)).toMatchObject([
      { kind: 'ownEditHidden', recordIds: createdItemIds },
    ]);
  });

  test('brings back both sets of items on restore', async () => {
    await addItem(phone, 'Level');
    await deleteBin(phone);
    await addItem(tablet, 'Drill');
    await syncDevices(phone, tablet);
    await restoreNoticedRecords(tablet);
    await syncDevices(tablet, phone);
    expect(listItemNames(phone).sort()).toEqual(['Drill', 'Hammer', 'Level', 'Saw']);
  });

  test('brings back the new items of a bin that was removed for good', async () => {
    const { id } = getBin(phone);
    await addItem(tablet, 'Drill');
    await deleteBin(phone);
    await phone.store.run(purgeRecords, { targets: [{ zoneId: OWN_ZONE_ID, id }] });
    await syncDevices(phone, tablet);
    await restoreNoticedRecords(tablet);
    expect(listItemNames(tablet)).toEqual(['Drill']);
  });
});

describe('an edit and a deletion', () => {
  test('tells both devices when the deletion syncs after a later edit', async () => {
    await deleteBin(phone);
    tablet.clock.advance(1000);
    await addItem(tablet, 'Drill');
    await syncDevices(tablet, phone, tablet);
    const kinds = [...getNotices(phone), ...getNotices(tablet)].map(({ kind }) => kind);
    expect(kinds).toEqual(['remoteEditHidden', 'ownEditHidden']);
  });

  test('tells a device whose edited bin was moved to a shelf that was then deleted', async () => {
    await addItem(tablet, 'Drill');
    await moveBinToFloor(phone);
    await phone.store.run(deleteRecords, { ids: [getShelfId('Floor')] });
    await syncDevices(phone, tablet);
    expect(getNotices(tablet)).toMatchObject([{ kind: 'ownEditHidden' }]);
  });

  test('tells nobody when the edited bin left the shelf before its deletion', async () => {
    await addItem(tablet, 'Drill');
    await moveBinToFloor(phone);
    await phone.store.run(deleteRecords, { ids: [getShelfId('Top shelf')] });
    await syncDevices(phone, tablet, phone);
    expect([...getNotices(phone), ...getNotices(tablet)]).toEqual([]);
  });

  test('tells nobody when the deleting device had seen the edit', async () => {
    await addItem(tablet, 'Drill');
    await syncDevices(tablet, phone);
    phone.clock.advance(1000);
    await deleteBin(phone);
    await syncDevices(phone, tablet);
    expect([...getNotices(phone), ...getNotices(tablet)]).toEqual([]);
  });
});

test('lets the second edit of an item win over one from a clock that is an hour fast', async () => {
  phone.clock.advance(HOUR_MS);
  await renameFirstItem(phone, 'Claw hammer');
  await syncDevices(phone, tablet);
  await renameFirstItem(tablet, 'Mallet');
  await syncDevices(tablet, phone);
  expect(listItemNames(phone)).toEqual(['Mallet', 'Saw']);
});

test('keeps both changes when one device moves a bin while another edits its items', async () => {
  await moveBinToFloor(phone);
  await renameFirstItem(tablet, 'Mallet');
  await syncDevices(phone, tablet, phone);
  const expected = { shelfId: getShelfId('Floor'), items: [{ name: 'Mallet' }, { name: 'Saw' }] };
  expect([getBin(phone), getBin(tablet)]).toMatchObject([expected, expected]);
});

test('merges and sends again a row that changed between the pull and the push', async () => {
  await renameFirstItem(phone, 'Claw hammer');
  tablet.clock.advance(1000);
  await renameFirstItem(tablet, 'Mallet');
  tablet.cloudStore.interceptOnce('write', (request, send) => syncDevices(phone).then(send));
  await syncDevices(tablet, phone);
  expect(listItemNames(phone)).toEqual(['Mallet', 'Saw']);
});

test('keeps both bins and both QR codes when two offline devices create the same code', async () => {
  const input = { shelfId: getShelfId('Floor') };
  const created = [
    await phone.store.run(createBin, input),
    await tablet.store.run(createBin, input),
  ];
  await syncDevices(phone, tablet, phone);

  for (const { store } of [phone, tablet]) {
    const openQrCode = ({ binId }) =>
      store.getSnapshot().binsById.get(parseBinLink(buildBinLink(binId)).binId);
    expect(created.map(openQrCode)).toMatchObject(
      created.map(({ binId }) => ({ id: binId, code: 'B002' })),
    );
  }
});

test('revives nothing that was deleted when a device returns after 60 days offline', async () => {
  await deleteBin(phone);
  await syncDevices(phone);
  [phone, tablet].forEach(({ clock }) => clock.advance(60 * 24 * HOUR_MS));
  fixture.cloud.getZone('Ana').expireCursors();
  await moveBinToFloor(tablet);
  await syncDevices(tablet, phone);
  expect([phone, tablet].map(({ store }) => store.getSnapshot().bins)).toEqual([[], []]);
});

test('keeps both sets when a second phone with its own bins first signs in', async () => {
  const secondPhone = await fixture.addDevice(null);
  await secondPhone.store.run(seedInventory, {
    locations: { Attic: { Rack: [{ items: ['Tent'] }] } },
  });
  await syncDevices(secondPhone);
  secondPhone.cloudStore.signIn('Ana');
  await syncDevices(secondPhone, phone);

  for (const { store } of [phone, secondPhone]) {
    const names = store.getSnapshot().bins.flatMap(({ items }) => items.map(({ name }) => name));
    expect(names.sort()).toEqual(['Hammer', 'Saw', 'Tent']);
  }
});
