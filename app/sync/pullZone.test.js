import { buildCloudRecord } from '../../test/support/cloudRequests';
import { generateLocations } from '../../test/support/generateLocations';
import { openSyncDevice, syncDevices } from '../../test/support/openSyncDevice';
import {
  addItem,
  getBin,
  listItemNames,
  listRequests,
  openPhone,
  openTwoDevices,
  renameFirstItem,
} from '../../test/support/syncFixtures';
import { countItems } from '../store/selectors';
import { createError } from '../utils/errors/createError';

function buildItemRecord(binId, fields) {
  const content = { name: 'Drill', quantity: 1 };
  return buildCloudRecord('item', { binId, content, createdAt: 1, ...fields });
}

test('shows a child that arrived before its parent, once the parent arrives', async () => {
  const { cloud, phone } = await openTwoDevices();
  const bin = buildCloudRecord('bin', { shelfId: getBin(phone).shelfId, code: 'B002' });
  cloud.getZone('Ana').putRecord(buildItemRecord(bin.id));
  await syncDevices(phone);
  cloud.getZone('Ana').putRecord(bin);
  await syncDevices(phone);
  expect(phone.store.getSnapshot().binsById.get(bin.id).items).toMatchObject([{ name: 'Drill' }]);
});

test('skips and logs a malformed row, and merges the rows after it', async () => {
  const { cloud, phone } = await openTwoDevices();
  const malformed = buildItemRecord(getBin(phone).id, { content: 'not an object' });
  cloud.getZone('Ana').putRecord(malformed);
  cloud.getZone('Ana').putRecord(buildItemRecord(getBin(phone).id));
  await syncDevices(phone);
  expect(listItemNames(phone)).toEqual(['Drill', 'Hammer', 'Saw']);
  expect(phone.logger.warnings).toMatchObject([{ message: expect.stringContaining(malformed.id) }]);
});

test('keeps a field that a later version wrote when it edits the row', async () => {
  const { cloud, phone } = await openTwoDevices();
  const record = buildItemRecord(getBin(phone).id, { warrantyMonths: 24 });
  cloud.getZone('Ana').putRecord(record);
  await syncDevices(phone);
  await renameFirstItem(phone, 'Cordless drill');
  await syncDevices(phone);
  expect(cloud.getZone('Ana').listRecords().at(-1).fields).toMatchObject({
    content: { name: 'Cordless drill' },
    warrantyMonths: 24,
  });
});

test('reads a page again when storing it failed', async () => {
  const { phone, tablet } = await openTwoDevices();
  await addItem(phone, 'Drill');
  await syncDevices(phone);
  tablet.database.fillDisk({ afterWriteCount: 1 });
  await syncDevices(tablet);
  tablet.database.freeDisk();
  const restarted = await openSyncDevice(tablet);
  await syncDevices(restarted);
  expect(listItemNames(restarted)).toContain('Drill');
});

test('keeps the identity of the snapshot when nothing changed', async () => {
  const { phone } = await openTwoDevices();
  await renameFirstItem(phone, 'Mallet');
  const snapshot = phone.store.getSnapshot();
  await syncDevices(phone, phone);
  expect(phone.store.getSnapshot()).toBe(snapshot);
});

test('resumes the first pull of 10,000 items after the last stored page', async () => {
  const locations = generateLocations({ itemCount: 10000 });
  const { cloud, phone, addDevice } = await openPhone({ locations });
  await syncDevices(phone);
  const tablet = await addDevice('Ana');
  let receivedCount = 0;
  tablet.cloudStore.intercept('read', async (request, send) => {
    if (listRequests(tablet, 'read').length === 20) throw createError('OFFLINE', 'Interrupted');
    const page = await send();
    receivedCount += page.records.length;
    return page;
  });

  await syncDevices(tablet);
  const restarted = await openSyncDevice(tablet);
  await syncDevices(restarted);
  expect(countItems(restarted.store.getSnapshot().bins)).toBe(10000);
  expect(receivedCount).toBe(cloud.getZone('Ana').listRecords().length);
});
