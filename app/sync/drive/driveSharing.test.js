import { PACK_COUNT } from './fileSet';
import { buildErrorResponse } from '../../../test/fakes/drive/createFakeDrive';
import { readRecords, saveRecord } from '../../../test/support/cloudRequests';
import { setUpDriveTest } from '../../../test/support/setUpDriveTest';

const context = setUpDriveTest();
const FILE_COUNT = PACK_COUNT + 1;

const expectCode = (promise, code) => expect(promise).rejects.toMatchObject({ code });
const shareWith = (emailAddress) =>
  context.phone.cloudStore.share({ role: 'editor', emailAddress });
const listZoneIds = async ({ cloudStore }) => (await cloudStore.listZones()).map(({ id }) => id);

function listBenRoles() {
  const files = context.drive.listFiles('.lidless');
  return files.map((file) => file.rolesByUser.get(context.drive.getUser('Ben'))).filter(Boolean);
}

function failPermissionRequest(fileTitle, response) {
  const [{ id }] = context.drive.listFiles(fileTitle);
  context.drive.interceptOnce(
    ({ url }) => url.includes(`${id}/permissions`),
    () => response,
  );
}

describe('the owner', () => {
  test.each([
    ['editor', 'writer'],
    ['viewer', 'reader'],
  ])('makes an invited %s a %s of every file', async (role, driveRole) => {
    await context.inviteUser(context.phone, 'Ben', role);
    expect(listBenRoles()).toEqual(Array(FILE_COUNT).fill(driveRole));
  });

  test('lowers the role by inviting an editor again as viewer', async () => {
    await context.inviteUser(context.phone, 'Ben', 'editor');
    await context.inviteUser(context.phone, 'Ben', 'viewer');
    expect(listBenRoles()).toEqual(Array(FILE_COUNT).fill('reader'));
  });

  test('can invite before the first sync', async () => {
    const device = await context.createDevice('Cleo');
    await context.inviteUser(device, 'Ben');
    expect(await device.cloudStore.listParticipants()).toMatchObject([{ name: 'Ben' }]);
  });

  test('is refused an address without a Google account', async () => {
    await expectCode(shareWith('nobody@example.com'), 'INVITE_REJECTED');
  });

  test('is refused their own address', async () => {
    await expectCode(shareWith('Ana@example.com'), 'INVITE_OWN_ADDRESS');
  });

  test('is told of the sharing rate limit', async () => {
    failPermissionRequest('inventory', buildErrorResponse(403, 'sharingRateLimitExceeded'));
    await expectCode(context.inviteUser(context.phone, 'Ben'), 'SHARING_RATE_LIMITED');
  });

  test('sees a member whose invitation was interrupted', async () => {
    failPermissionRequest('photos-3', null);
    await expectCode(context.inviteUser(context.phone, 'Ben'), 'CLOUD_UNAVAILABLE');
    expect(await context.phone.cloudStore.listParticipants()).toHaveLength(1);
  });

  test('still sees a member whose removal was interrupted', async () => {
    await context.addMember();
    failPermissionRequest('photos-3', null);
    const removal = context.phone.cloudStore.removeParticipant({ participantId: 'permissionBen' });
    await expectCode(removal, 'CLOUD_UNAVAILABLE');
    expect(await context.phone.cloudStore.listParticipants()).toHaveLength(1);
  });

  test('removes a member from every file', async () => {
    await context.addMember();
    await context.phone.cloudStore.removeParticipant({ participantId: 'permissionBen' });
    expect(listBenRoles()).toEqual([]);
  });
});

describe('joining', () => {
  let inviteUrl;
  beforeEach(async () => {
    inviteUrl = await context.inviteUser(context.phone, 'Ben');
  });

  const joinZone = ({ cloudStore }) => cloudStore.connection.joinZone(inviteUrl);

  test('connects a disconnected device', async () => {
    const device = context.createDisconnectedDevice('Ben');
    await joinZone(device);
    expect(await listZoneIds(device)).toHaveLength(2);
  });

  test('gives nothing to someone who has the link and no invitation', async () => {
    await expectCode(joinZone(await context.createDevice('Cleo')), 'FILES_NOT_PICKED');
  });

  test('refuses the owner', async () => {
    await expectCode(joinZone(context.phone), 'INVITE_OWN_ZONE');
  });

  test('refuses a link that was cut short', async () => {
    inviteUrl = inviteUrl.slice(0, 100);
    await expectCode(joinZone(await context.createDevice('Ben')), 'INVITE_INVALID');
  });

  test('asks again only for the files that the member skipped', async () => {
    const device = await context.createDevice('Ben');
    device.authorizer.selectFileIds = (fileIds) => fileIds.slice(0, -2);
    await expectCode(joinZone(device), 'FILES_NOT_PICKED');
    device.authorizer.selectFileIds = (fileIds) => fileIds;
    await joinZone(device);
    expect(device.authorizer.pickerRequests.map(({ length }) => length)).toEqual([FILE_COUNT, 2]);
  });

  test("adds the zone on the member's other devices", async () => {
    await joinZone(await context.createDevice('Ben'));
    expect(await listZoneIds(await context.createDevice('Ben'))).toHaveLength(2);
  });
});

describe('a member', () => {
  async function loseGrants(member) {
    context.drive.revokeConsent(context.drive.getUser('Ben'));
    await member.cloudStore.connection.connect();
  }

  test('keeps a zone whose grants were lost', async () => {
    const { member, zoneId } = await context.addMember();
    await loseGrants(member);
    expect(await listZoneIds(member)).toContain(zoneId);
  });

  test('reads again after picking the files again', async () => {
    const record = await saveRecord(context.phone);
    const { member, zoneId } = await context.addMember();
    await loseGrants(member);
    await member.cloudStore.connection.confirmZoneAccess({ zoneId });
    expect((await readRecords(member, { zoneId })).records).toEqual([record]);
  });

  test('gets ACCESS_UNCONFIRMED when the owner trashes the files', async () => {
    const { member, zoneId } = await context.addMember();
    context.trashFile(context.getInventoryFile());
    await expectCode(readRecords(member, { zoneId }), 'ACCESS_UNCONFIRMED');
  });

  test('gives up every permission on leaving', async () => {
    const { member, zoneId } = await context.addMember();
    await member.cloudStore.leaveZone({ zoneId });
    expect(listBenRoles()).toEqual([]);
  });

  test('leaves even when Drive keeps the permissions', async () => {
    context.drive.settings.canMembersLeave = false;
    const { member, zoneId } = await context.addMember();
    await member.cloudStore.leaveZone({ zoneId });
    expect(await listZoneIds(member)).not.toContain(zoneId);
  });

  test('can join again after leaving', async () => {
    const { member, zoneId } = await context.addMember();
    await member.cloudStore.leaveZone({ zoneId });
    await member.cloudStore.connection.joinZone(await context.inviteUser(context.phone, 'Ben'));
    expect(await listZoneIds(member)).toContain(zoneId);
  });
});
