import { createCloudKitStore } from './createCloudKitStore';
import { createCloudKitError } from '../../../test/fakes/cloudKit/createCloudKitError';
import {
  createCloudKitHarness,
  openCloudKitPhone,
} from '../../../test/support/createCloudKitHarness';

const SHARE_REQUEST = { role: 'editor', title: 'Shelves' };
const SHARED_ZONE = { id: 'Ana', role: 'editor', ownerName: 'Ana' };

const listSharedZones = async (cloudStore) => (await cloudStore.listZones()).slice(1);

async function inviteMember() {
  const { phone, createDevice, sendInvitation, container } = await openCloudKitPhone();
  const memberDevice = await createDevice('Ben');
  await sendInvitation({ ownerDevice: phone, memberDevice, role: 'editor' });
  return { phone, memberDevice, container };
}

describe('inviting', () => {
  test('lists a person as invited, by address, until they accept', async () => {
    const { phone } = await inviteMember();
    expect(await phone.cloudStore.listParticipants()).toMatchObject([
      { name: 'ben@example.com', role: 'editor', status: 'invited' },
    ]);
  });

  test('keeps the earlier participants when inviting another', async () => {
    const { phone } = await inviteMember();
    phone.system.inviteeName = 'Cleo';
    await phone.cloudStore.share(SHARE_REQUEST);
    expect(await phone.cloudStore.listParticipants()).toHaveLength(2);
  });

  test('rejects with CANCELLED when the user dismisses the share sheet', async () => {
    const { phone } = await openCloudKitPhone();
    await expect(phone.cloudStore.share(SHARE_REQUEST)).rejects.toMatchObject({
      code: 'CANCELLED',
    });
  });

  test('creates the zone of an owner who has uploaded nothing yet', async () => {
    const phone = await (await createCloudKitHarness()).createDevice('Ana');
    phone.system.inviteeName = 'Ben';
    expect(await phone.cloudStore.share(SHARE_REQUEST)).toEqual({ inviteUrl: null });
  });

  test('does not recreate a zone that the user erased', async () => {
    const { phone, container } = await openCloudKitPhone();
    container.purgeZone('Ana');
    await expect(phone.cloudStore.share(SHARE_REQUEST)).rejects.toMatchObject({
      code: 'ZONE_DELETED_BY_USER',
    });
  });
});

describe('accepting', () => {
  test('accepts an invitation that was opened before JavaScript started', async () => {
    const { memberDevice } = await inviteMember();
    memberDevice.system.openInvitation('Ana');
    expect(await listSharedZones(createCloudKitStore(memberDevice))).toEqual([SHARED_ZONE]);
  });

  test('reports a change when an invitation is opened while the app runs', async () => {
    const { memberDevice } = await inviteMember();
    const listener = jest.fn();
    memberDevice.cloudStore.onChange(listener);
    memberDevice.system.openInvitation('Ana');
    expect(listener).toHaveBeenCalledTimes(1);
  });

  test('keeps an invitation until the network returns', async () => {
    const { cloudStore, network, system } = (await inviteMember()).memberDevice;
    system.openInvitation('Ana');
    network.setOnline(false);
    await expect(cloudStore.listZones()).rejects.toMatchObject({ code: 'OFFLINE' });
    network.setOnline(true);
    expect(await listSharedZones(cloudStore)).toEqual([SHARED_ZONE]);
  });

  test('drops an invitation that the owner withdrew', async () => {
    const { phone, memberDevice } = await inviteMember();
    const [{ id: participantId }] = await phone.cloudStore.listParticipants();
    await phone.cloudStore.removeParticipant({ participantId });
    memberDevice.system.openInvitation('Ana');
    await memberDevice.cloudStore.listZones();
    expect(await memberDevice.cloudKit.listInvitationIds()).toEqual([]);
  });
});

describe('listing shared zones', () => {
  async function listAfterShareFailure(code) {
    const { cloudKit, cloudStore, system } = (await inviteMember()).memberDevice;
    system.openInvitation('Ana');
    jest.spyOn(cloudKit, 'fetchShare').mockRejectedValueOnce(createCloudKitError(code));
    return listSharedZones(cloudStore);
  }

  test('leaves out a zone whose share has just ended', async () => {
    expect(await listAfterShareFailure('zoneNotFound')).toEqual([]);
  });

  test('rejects rather than leave out a zone whose share cannot be fetched', async () => {
    await expect(listAfterShareFailure('other')).rejects.toMatchObject({
      code: 'CLOUD_UNAVAILABLE',
    });
  });
});
