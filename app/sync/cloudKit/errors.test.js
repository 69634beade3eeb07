import { createCloudKitError } from '../../../test/fakes/cloudKit/createCloudKitError';
import { toFailedResult } from '../../../test/fakes/cloudKit/createFakeRecordZone';
import { createCloudKitHarness } from '../../../test/support/createCloudKitHarness';
import { openSyncDevice, syncDevices } from '../../../test/support/openSyncDevice';
import { seedInventory } from '../../../test/support/seedInventory';
import { setBinAlias, setBinTag } from '../../store/commands/binCommands';

const LOCATIONS = { Garage: { 'Top shelf': [{ labelAlias: 'TOOLS', items: ['Hammer'] }] } };

let harness;
let phone;

const openDevice = async (userName) => openSyncDevice(await harness.createDevice(userName));
const getBin = ({ store }) => store.getSnapshot().bins[0];
const getState = ({ engine }) => engine.getStatus().state;

function renameBin(device, labelAlias = 'XMAS') {
  return device.store.run(setBinAlias, { binId: getBin(device).id, labelAlias });
}

/** Resolves to the bin as a new device of the account receives it. */
async function readCloudBin(userName = 'Ana') {
  const device = await openDevice(userName);
  await syncDevices(device);
  return getBin(device);
}

async function addEditor() {
  const memberDevice = await openDevice('Ben');
  await harness.acceptInvitation({ ownerDevice: phone, memberDevice, role: 'editor' });
  await syncDevices(memberDevice);
  const [{ id: participantId }] = await phone.cloudStore.listParticipants();
  return { memberDevice, participantId };
}

/** Runs `change` after the device has pulled, just before its next call of `functionName`. */
function interceptCall({ cloudKit }, functionName, change) {
  const original = cloudKit[functionName];
  jest.spyOn(cloudKit, functionName).mockImplementationOnce(async (...parameters) => {
    await change();
    return original(...parameters);
  });
}

beforeEach(async () => {
  harness = await createCloudKitHarness();
  phone = await openDevice('Ana');
  await phone.store.run(seedInventory, { locations: LOCATIONS });
  await syncDevices(phone);
});

afterEach(() => jest.useRealTimers());

test('serverRecordChanged: merges both edits and saves again', async () => {
  const tablet = await openDevice('Ana');
  await syncDevices(tablet);
  await tablet.store.run(setBinTag, { binId: getBin(tablet).id, tagId: 'tag' });
  await renameBin(phone);
  interceptCall(phone, 'saveRecords', () => syncDevices(tablet));

  await syncDevices(phone);

  expect(await readCloudBin()).toMatchObject({ labelAlias: 'XMAS', tagId: 'tag' });
});

test('unknownItem: saves the row as a new record', async () => {
  await renameBin(phone);
  const { zone } = harness.container.getAccount('Ana');
  interceptCall(phone, 'saveRecords', () => zone.deleteRecords([getBin(phone).id]));
  await syncDevices(phone);
  expect((await readCloudBin()).labelAlias).toBe('XMAS');
});

test('batchRequestFailed: sends the row again at the next sync', async () => {
  await renameBin(phone);
  const failedResult = toFailedResult(getBin(phone).id, 'batchRequestFailed');
  jest.spyOn(phone.cloudKit, 'saveRecords').mockResolvedValueOnce([failedResult]);
  await syncDevices(phone, phone);
  expect((await readCloudBin()).labelAlias).toBe('XMAS');
});

test('limitExceeded: halves the batch', async () => {
  await phone.store.run(seedInventory, { locations: { Attic: { Floor: [{}, {}] } } });
  const saveRecords = jest.spyOn(phone.cloudKit, 'saveRecords');
  saveRecords.mockRejectedValueOnce(createCloudKitError('limitExceeded'));
  await syncDevices(phone);
  expect(saveRecords.mock.calls.map(([, records]) => records.length)).toEqual([4, 2, 2]);
});

test('changeTokenExpired: reads the zone from the start', async () => {
  const tablet = await openDevice('Ana');
  await syncDevices(tablet);
  await renameBin(phone);
  await syncDevices(phone);
  harness.container.getAccount('Ana').zone.expireChangeTokens();
  await syncDevices(tablet);
  expect(getBin(tablet).labelAlias).toBe('XMAS');
});

test('changeTokenExpired: uploads a row that the zone lacks', async () => {
  const { zone } = harness.container.getAccount('Ana');
  zone.deleteRecords([getBin(phone).id]);
  zone.expireChangeTokens();
  await syncDevices(phone);
  expect((await readCloudBin()).labelAlias).toBe('TOOLS');
});

test.each([
  ['a deletion', 'deleteZone'],
  ['a reset of encrypted data', 'resetEncryptedData'],
])('zoneNotFound, private: uploads everything again after %s', async (_title, functionName) => {
  harness.container[functionName]('Ana');
  await syncDevices(phone);
  expect(await readCloudBin()).toMatchObject({ labelAlias: 'TOOLS', itemCount: 1 });
});

test('zoneNotFound, shared: removes the zone from the device', async () => {
  const { memberDevice, participantId } = await addEditor();
  interceptCall(memberDevice, 'fetchZoneChanges', () =>
    phone.cloudStore.removeParticipant({ participantId }),
  );
  await syncDevices(memberDevice);
  expect(memberDevice.store.getSnapshot().bins).toEqual([]);
});

test('userDeletedZone: asks before uploading again', async () => {
  harness.container.purgeZone('Ana');
  await syncDevices(phone);
  expect(getState(phone)).toBe('zoneDeleted');
  expect(harness.container.getAccount('Ana').zone).toBeNull();
});

test('userDeletedZone: uploads everything once the user agrees', async () => {
  harness.container.purgeZone('Ana');
  await phone.engine.uploadOwnZone();
  expect((await readCloudBin()).labelAlias).toBe('TOOLS');
});

test('quotaExceeded: keeps the edit queued', async () => {
  harness.container.getAccount('Ana').isStorageFull = true;
  await renameBin(phone);
  await syncDevices(phone);
  expect(phone.engine.getStatus()).toMatchObject({ state: 'storageFull', pendingCount: 1 });
});

test("quotaExceeded: names the shared zone when its owner's storage is full", async () => {
  const { memberDevice } = await addEditor();
  harness.container.getAccount('Ana').isStorageFull = true;
  await renameBin(memberDevice);
  await syncDevices(memberDevice);
  expect(memberDevice.engine.getStatus()).toMatchObject({
    state: 'storageFull',
    errorZoneId: 'Ana',
  });
});

test("permissionFailure: restores the cloud's row and makes the zone read-only", async () => {
  const { memberDevice, participantId } = await addEditor();
  await renameBin(memberDevice);
  interceptCall(memberDevice, 'saveRecords', () =>
    phone.cloudStore.setParticipantRole({ participantId, role: 'viewer' }),
  );

  await syncDevices(memberDevice);

  const { bins, zones } = memberDevice.store.getSnapshot();
  expect([bins[0].labelAlias, zones[1].role]).toEqual(['TOOLS', 'viewer']);
});

test.each(['requestRateLimited', 'zoneBusy', 'serviceUnavailable'])(
  '%s: retries after retryAfterSeconds and no sooner',
  async (code) => {
    jest.useFakeTimers();
    await renameBin(phone);
    const saveRecords = jest.spyOn(phone.cloudKit, 'saveRecords');
    saveRecords.mockRejectedValueOnce(createCloudKitError(code, { retryAfterSeconds: 30 }));
    const stopEngine = phone.engine.start();

    await jest.advanceTimersByTimeAsync(29000);
    expect(saveRecords).toHaveBeenCalledTimes(1);
    await jest.advanceTimersByTimeAsync(2000);
    expect(saveRecords).toHaveBeenCalledTimes(2);
    stopEngine();
  },
);

test.each([
  ['notAuthenticated', 'noAccount'],
  ['accountTemporarilyUnavailable', 'temporarilyUnavailable'],
])('%s: keeps the edit until CKAccountChanged', async (_code, accountStatus) => {
  jest.useFakeTimers();
  await renameBin(phone);
  interceptCall(phone, 'saveRecords', () => phone.system.changeAccount({ accountStatus }));
  const stopEngine = phone.engine.start();
  await jest.advanceTimersByTimeAsync(0);
  expect(phone.engine.getStatus()).toMatchObject({ state: 'signedOut', pendingCount: 1 });

  phone.system.changeAccount({ accountStatus: 'available' });
  await jest.advanceTimersByTimeAsync(1000);

  expect(phone.engine.getStatus()).toMatchObject({ state: 'upToDate', pendingCount: 0 });
  stopEngine();
});

test('a changed user record id: uploads nothing to the other account', async () => {
  await renameBin(phone);
  phone.system.changeAccount({ userName: 'Ben' });
  await syncDevices(phone);
  expect(getState(phone)).toBe('accountChanged');
  expect(await readCloudBin('Ben')).toBeUndefined();
});

test('networkFailure after a save: does not save the row twice', async () => {
  await renameBin(phone);
  phone.dropNextWriteResponse();
  const saveRecords = jest.spyOn(phone.cloudKit, 'saveRecords');
  await syncDevices(phone, phone);
  expect([getState(phone), saveRecords.mock.calls.length]).toEqual(['upToDate', 1]);
});
