import {
  buildCloudRecord,
  readRecords,
  savePhotoRecord,
  saveRecord,
  writeRecord,
} from './cloudRequests';
import { OWN_ZONE_ID } from '../../app/utils/records/recordTypes';

// Drive cannot tell a revocation from a grant that the user must pick again.
const LOST_ACCESS_CODE_PATTERN = /^ACCESS_(REVOKED|UNCONFIRMED)$/;

/** The part of describeCloudStoreContract about a zone's members. */
export function describeCloudSharingContract(context) {
  async function addMember(role) {
    const { harness, phone: ownerDevice } = context;
    const memberDevice = await harness.createDevice('Ben');
    const zoneId = await harness.acceptInvitation({ ownerDevice, memberDevice, role });
    const [{ id: participantId }] = await ownerDevice.cloudStore.listParticipants();
    return { memberDevice, zoneId, participantId };
  }

  async function findZone({ cloudStore }, zoneId) {
    return (await cloudStore.listZones()).find(({ id }) => id === zoneId);
  }

  describe('sharing', () => {
    test('lists no participant before an invitation', async () => {
      expect(await context.phone.cloudStore.listParticipants()).toEqual([]);
    });

    test('lists a member with their role and without the owner', async () => {
      await addMember('viewer');
      expect(await context.phone.cloudStore.listParticipants()).toMatchObject([{ role: 'viewer' }]);
    });

    test.each(['editor', 'viewer'])('lists the zone for its %s', async (role) => {
      const { memberDevice, zoneId } = await addMember(role);
      const zone = await findZone(memberDevice, zoneId);
      expect(zone).toEqual({ id: zoneId, role, ownerName: expect.any(String) });
    });

    test("lets a viewer read the owner's rows", async () => {
      const record = await saveRecord(context.phone);
      const { memberDevice, zoneId } = await addMember('viewer');
      expect((await readRecords(memberDevice, { zoneId })).records).toEqual([record]);
    });

    test("gives the owner an editor's row", async () => {
      const { memberDevice, zoneId } = await addMember('editor');
      const record = await saveRecord(memberDevice, buildCloudRecord(), zoneId);
      expect((await readRecords(context.phone)).records).toEqual([record]);
    });

    test("gives the owner an editor's photo", async () => {
      const { memberDevice, zoneId } = await addMember('editor');
      const request = await savePhotoRecord(memberDevice, zoneId);
      await memberDevice.cloudStore.uploadPhotos(request);
      await readRecords(context.phone);
      await context.phone.cloudStore.downloadPhotos({ ...request, zoneId: OWN_ZONE_ID });
      expect(context.phone.photoStore.listFileRefs()).toEqual([request.photos[0].fileRef]);
    });

    test("rejects a viewer's write", async () => {
      const { memberDevice, zoneId } = await addMember('viewer');
      const result = await writeRecord(memberDevice, buildCloudRecord(), zoneId);
      expect(result).toMatchObject({ status: 'failed', code: 'READ_ONLY' });
      expect((await readRecords(context.phone)).records).toEqual([]);
    });

    test('lists the new role after the owner changes it', async () => {
      const { memberDevice, zoneId, participantId } = await addMember('editor');
      await context.phone.cloudStore.setParticipantRole({ participantId, role: 'viewer' });
      expect((await findZone(memberDevice, zoneId)).role).toBe('viewer');
    });

    test('stops listing a removed participant', async () => {
      const { participantId } = await addMember('editor');
      await context.phone.cloudStore.removeParticipant({ participantId });
      expect(await context.phone.cloudStore.listParticipants()).toEqual([]);
    });

    test("rejects a removed participant's read", async () => {
      const { memberDevice, zoneId, participantId } = await addMember('editor');
      await context.phone.cloudStore.removeParticipant({ participantId });
      await expect(readRecords(memberDevice, { zoneId })).rejects.toMatchObject({
        code: expect.stringMatching(LOST_ACCESS_CODE_PATTERN),
      });
    });

    test("rejects a removed participant's write", async () => {
      const { memberDevice, zoneId, participantId } = await addMember('editor');
      await context.phone.cloudStore.removeParticipant({ participantId });
      const result = await writeRecord(memberDevice, buildCloudRecord(), zoneId);
      expect(result.code).toMatch(LOST_ACCESS_CODE_PATTERN);
    });

    test('stops listing a zone that the member left', async () => {
      const { memberDevice, zoneId } = await addMember('editor');
      await memberDevice.cloudStore.listZones();
      await memberDevice.cloudStore.leaveZone({ zoneId });
      expect(await findZone(memberDevice, zoneId)).toBeUndefined();
    });
  });
}
