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
import { createError } from '../utils/errors/createError';

const listSentRecords = (device) => listRequests(device, 'write').flatMap(({ records }) => records);

test('uploads one row for one edit', async () => {
  const { phone } = await openTwoDevices();
  const previousCount = listSentRecords(phone).length;
  await renameFirstItem(phone, 'Mallet');
  await syncDevices(phone, phone);
  expect(listSentRecords(phone).slice(previousCount)).toMatchObject([{ type: 'item' }]);
});

test('keeps a row pending when it is edited during its own upload', async () => {
  const { phone } = await openTwoDevices();
  await renameFirstItem(phone, 'Mallet');
  phone.cloudStore.interceptOnce('write', (request, send) =>
    renameFirstItem(phone, 'Rubber mallet').then(send),
  );
  await syncDevices(phone);
  expect(phone.engine.getStatus().pendingCount).toBe(1);
});

test('does not send a row again after the response to its write was lost', async () => {
  const { phone } = await openTwoDevices();
  await addItem(phone, 'Drill');
  phone.cloudStore.dropNextWriteResponse();
  await syncDevices(phone);
  const sentCount = listSentRecords(phone).length;
  await syncDevices(phone);
  expect(phone.engine.getStatus().state).toBe('upToDate');
  expect(listSentRecords(phone)).toHaveLength(sentCount);
});

test('halves a batch that the cloud finds too large', async () => {
  const { phone } = await openPhone();
  phone.cloudStore.intercept('write', async ({ records }, send) => {
    if (records.length > 2) throw createError('BATCH_TOO_LARGE', 'More than 2 records');
    return send();
  });
  await syncDevices(phone);
  expect(phone.engine.getStatus().state).toBe('upToDate');
});

test('uploads the other rows when one is too large by itself', async () => {
  const { phone } = await openPhone();
  phone.cloudStore.intercept('write', async ({ records }, send) => {
    if (records.some(({ type }) => type === 'bin')) throw createError('BATCH_TOO_LARGE', 'A bin');
    return send();
  });
  await syncDevices(phone);
  expect(phone.engine.getStatus()).toMatchObject({ errorCode: 'BATCH_TOO_LARGE', pendingCount: 1 });
});

test('creates an edited row that the cloud no longer has', async () => {
  const { cloud, phone, tablet } = await openTwoDevices();
  cloud.getZone('Ana').removeRecord(getBin(phone).items[0].id);
  await renameFirstItem(phone, 'Mallet');
  await syncDevices(phone, tablet);
  expect(listItemNames(tablet)).toEqual(['Mallet', 'Saw']);
});

test('replaces a malformed cloud row with the edited one', async () => {
  const { cloud, phone, tablet } = await openTwoDevices();
  cloud.getZone('Ana').putRecord({ id: getBin(phone).items[0].id, type: 'item' });
  await renameFirstItem(phone, 'Mallet');
  await syncDevices(phone, tablet);
  expect(listItemNames(tablet)).toEqual(['Mallet', 'Saw']);
});

test('keeps the queue while the cloud storage is full', async () => {
  const { phone } = await openTwoDevices();
  phone.cloudStore.failCalls('write', 'STORAGE_FULL');
  await addItem(phone, 'Drill');
  await syncDevices(phone);
  expect(phone.engine.getStatus()).toMatchObject({ state: 'storageFull', pendingCount: 1 });
});

test('reports the progress of a first upload', async () => {
  const { phone } = await openPhone({ locations: generateLocations({ itemCount: 500 }) });
  const counts = new Set();
  phone.engine.subscribe(() => counts.add(phone.engine.getStatus().progress?.count));
  await syncDevices(phone);
  expect(Array.from(counts).filter(Boolean)).toEqual([200, 400, 556]);
});

test('resumes the first upload of 10,000 items after the last saved batch', async () => {
  const { cloud, phone } = await openPhone({ locations: generateLocations({ itemCount: 10000 }) });
  const rowCount = phone.store.reader.countPendingRecords();
  phone.cloudStore.intercept('write', async (request, send) => {
    if (listRequests(phone, 'write').length === 20) throw createError('OFFLINE', 'Interrupted');
    return send();
  });

  await syncDevices(phone);
  await syncDevices(await openSyncDevice(phone));
  expect(cloud.getZone('Ana').listRecords()).toHaveLength(rowCount);
  expect(listSentRecords(phone)).toHaveLength(rowCount + phone.cloudStore.maxBatchSize);
});
