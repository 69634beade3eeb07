import * as nativeCloudKit from '../../../modules/cloud-kit';
import { createCloudKitError } from '../../../test/fakes/cloudKit/createCloudKitError';
import { saveRecord } from '../../../test/support/cloudRequests';
import {
  createCloudKitHarness,
  openCloudKitPhone,
} from '../../../test/support/createCloudKitHarness';
import { describeCloudStoreContract } from '../../../test/support/describeCloudStoreContract';

describeCloudStoreContract('CloudKit', createCloudKitHarness);

function listenForChanges({ cloudStore }) {
  const listener = jest.fn();
  cloudStore.onChange(listener);
  return listener;
}

test('runs on a fake with the same functions as the native module', async () => {
  const { phone } = await openCloudKitPhone();
  expect(Object.keys(phone.cloudKit).sort()).toEqual(Object.keys(nativeCloudKit).sort());
});

describe('accounts', () => {
  test.each(['noAccount', 'restricted', 'temporarilyUnavailable'])(
    'reports the status %s as signed out',
    async (accountStatus) => {
      const { phone } = await openCloudKitPhone();
      phone.system.changeAccount({ accountStatus });
      expect(await phone.cloudStore.getAccount()).toEqual({ status: 'signedOut', accountId: null });
    },
  );

  test('reports an undetermined status as a transient failure', async () => {
    const { phone } = await openCloudKitPhone();
    phone.system.changeAccount({ accountStatus: 'couldNotDetermine' });
    await expect(phone.cloudStore.getAccount()).rejects.toMatchObject({
      code: 'CLOUD_UNAVAILABLE',
    });
  });

  test('reports a change when the account changes', async () => {
    const { phone } = await openCloudKitPhone();
    const listener = listenForChanges(phone);
    phone.system.changeAccount({ userName: 'Ben' });
    expect(listener).toHaveBeenCalledTimes(1);
  });
});

describe('push subscriptions', () => {
  test('reports a change when another device of the account saves a row', async () => {
    const { phone, createDevice } = await openCloudKitPhone();
    const listener = listenForChanges(phone);
    await saveRecord(await createDevice('Ana'));
    expect(listener).toHaveBeenCalledTimes(1);
  });

  test('reports a change to a member when the owner saves a row', async () => {
    const { phone, createDevice, acceptInvitation } = await openCloudKitPhone();
    const memberDevice = await createDevice('Ben');
    await acceptInvitation({ ownerDevice: phone, memberDevice, role: 'viewer' });
    const listener = listenForChanges(memberDevice);
    await saveRecord(phone);
    expect(listener).toHaveBeenCalledTimes(1);
  });

  test('subscribes to each database once', async () => {
    const { phone } = await openCloudKitPhone();
    const saveSubscription = jest.spyOn(phone.cloudKit, 'saveSubscription');
    await phone.cloudStore.listZones();
    await phone.cloudStore.listZones();
    expect(saveSubscription.mock.calls).toEqual([[false], [true]]);
  });

  test('subscribes at the next sync after a failure', async () => {
    const { phone, container } = await openCloudKitPhone();
    jest
      .spyOn(phone.cloudKit, 'saveSubscription')
      .mockRejectedValueOnce(createCloudKitError('zoneBusy'));
    await phone.cloudStore.listZones();
    await phone.cloudStore.listZones();
    expect(container.getAccount('Ana').subscriptions).toEqual(new Set(['private', 'shared']));
  });

  test('subscribes the next account too', async () => {
    const { phone, container } = await openCloudKitPhone();
    await phone.cloudStore.listZones();
    phone.system.changeAccount({ userName: 'Ben' });
    await phone.cloudStore.listZones();
    expect(container.getAccount('Ben').subscriptions).toEqual(new Set(['private', 'shared']));
  });
});
