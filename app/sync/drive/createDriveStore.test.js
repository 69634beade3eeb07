import { buildCloudRecord, readRecords, saveRecord } from '../../../test/support/cloudRequests';
import { setUpDriveTest } from '../../../test/support/setUpDriveTest';
import { OWN_ZONE_ID } from '../../utils/records/recordTypes';

const context = setUpDriveTest();

const getStatus = async ({ cloudStore }) => (await cloudStore.getAccount()).status;
const expectSignedOut = (promise) => expect(promise).rejects.toMatchObject({ code: 'SIGNED_OUT' });

describe('connection', () => {
  test('makes no request before the user connects', async () => {
    const { cloudStore } = context.createDisconnectedDevice('Ana');
    const requests = await context.recordRequests(async () => {
      await cloudStore.getAccount();
      await expectSignedOut(cloudStore.listZones());
    });
    expect(requests).toEqual([]);
  });

  test('reports a change when the user connects', async () => {
    const { cloudStore } = context.createDisconnectedDevice('Ana');
    const listener = jest.fn();
    const unsubscribe = cloudStore.onChange(listener);
    await cloudStore.connection.connect();
    unsubscribe();
    expect(listener).toHaveBeenCalledTimes(1);
  });

  test('stays connected after a restart', async () => {
    const { connection } = context.phone.restart().cloudStore;
    expect(await connection.getEmailAddress()).toBe('ana@example.com');
  });

  test('stops a running write when the user disconnects', async () => {
    const { cloudStore } = context.phone;
    context.drive.interceptOnce(
      () => true,
      async (createResponse) => {
        await cloudStore.connection.disconnect();
        return createResponse();
      },
    );
    await expectSignedOut(cloudStore.write({ zoneId: OWN_ZONE_ID, records: [buildCloudRecord()] }));
  });

  test('keeps shared zones through a disconnection', async () => {
    const record = await saveRecord(context.phone);
    const { member, zoneId } = await context.addMember();
    await member.cloudStore.connection.disconnect();
    await member.cloudStore.connection.connect();
    expect((await readRecords(member, { zoneId })).records).toEqual([record]);
  });

  test('disconnects when the user withdraws consent', async () => {
    context.drive.revokeConsent(context.drive.getUser('Ana'));
    await expectSignedOut(context.phone.cloudStore.listZones());
    expect(await getStatus(context.phone)).toBe('signedOut');
  });

  test('asks the owner to pick their files when connecting after withdrawn consent', async () => {
    const record = await saveRecord(context.phone);
    context.drive.revokeConsent(context.drive.getUser('Ana'));
    await context.phone.cloudStore.connection.connect();
    expect((await readRecords(context.phone)).records).toEqual([record]);
  });

  test('shows no Picker to an owner whose files are still granted', async () => {
    await context.phone.cloudStore.connection.connect();
    expect(context.phone.authorizer.pickerRequests).toEqual([]);
  });

  test("uses none of the previous account's files after a switch", async () => {
    context.phone.authorizer.chosenUser = context.drive.getUser('Ben');
    await context.phone.cloudStore.connection.connect();
    await expect(readRecords(context.phone)).rejects.toMatchObject({ code: 'ZONE_MISSING' });
  });
});

describe('a restored backup', () => {
  const restoreBackup = () =>
    context.createDisconnectedDevice('Ana', { keyValueStore: context.phone.keyValueStore });

  async function readEntitlement(device) {
    await device.cloudStore.connection.getEmailAddress();
    return device.keyValueStore.read('entitlement');
  }

  beforeEach(() => context.phone.keyValueStore.write('entitlement', { unlocked: true }));

  test('starts disconnected', async () => {
    expect(await getStatus(restoreBackup())).toBe('signedOut');
  });

  test("drops the old phone's entitlement", async () => {
    expect(await readEntitlement(restoreBackup())).toBeNull();
  });

  test('is not confused with a restart', async () => {
    expect(await readEntitlement(context.phone.restart())).toEqual({ unlocked: true });
  });

  test('reads what was saved after the backup', async () => {
    const { cursor } = await readRecords(context.phone);
    const record = await saveRecord(await context.createDevice('Ana'));
    const device = restoreBackup();
    await device.cloudStore.connection.connect();
    expect((await readRecords(device, { cursor })).records).toEqual([record]);
  });
});
