import { dismissNotice } from './commands/noticeCommands';
import { syncDevices } from '../../test/support/openSyncDevice';
import { seedInventory } from '../../test/support/seedInventory';
import {
  addItem,
  addPhoto,
  GARAGE,
  getNotices,
  listItemNames,
  listRequests,
  openHousehold,
  openPhone,
  openTwoDevices,
  renameFirstItem,
} from '../../test/support/syncFixtures';
import { createError } from '../utils/errors/createError';
import { OWN_ZONE_ID, ZONE_RECORD_ID } from '../utils/records/recordTypes';

const listZoneIds = ({ store }) => store.getSnapshot().zones.map(({ id }) => id);

function putZoneRecord(transaction) {
  const fields = { isUnlocked: true };
  transaction.createRecord({ zoneId: OWN_ZONE_ID, id: ZONE_RECORD_ID, type: 'zone', fields });
}

describe('an editor with queued edits becomes a viewer', () => {
  async function demoteEditor() {
    const { cloud, member } = await openHousehold('editor');
    await renameFirstItem(member, 'Mallet');
    await addItem(member, 'Drill');
    cloud.putParticipant('Ana', { userName: 'Ben', role: 'viewer' });
    return member;
  }

  test('lists what was not saved', async () => {
    const member = await demoteEditor();
    await syncDevices(member);
    const changes = [
      { action: 'changed', name: 'Mallet', binCode: 'B001' },
      { action: 'added', name: 'Drill', binCode: 'B001' },
    ];
    expect(getNotices(member)).toMatchObject([{ kind: 'changesRejected', changes }]);
  });

  test("restores the cloud's rows", async () => {
    const member = await demoteEditor();
    await syncDevices(member);
    expect(listItemNames(member)).toEqual(['Hammer', 'Saw']);
  });

  test("keeps the edits until the cloud's rows could be read", async () => {
    const member = await demoteEditor();
    member.cloudStore.intercept('read', async ({ zoneId, cursor }, send) => {
      if (zoneId !== OWN_ZONE_ID && cursor === null) throw createError('OFFLINE', 'Interrupted');
      return send();
    });
    await syncDevices(member);
    expect(listItemNames(member)).toEqual(['Mallet', 'Saw', 'Drill']);
  });
});

describe('access ends', () => {
  test('removes the zone and tells the member', async () => {
    const { cloud, member } = await openHousehold('viewer');
    cloud.removeParticipant('Ana', 'Ben');
    await syncDevices(member);
    expect(listZoneIds(member)).toEqual([OWN_ZONE_ID]);
    expect(getNotices(member)).toMatchObject([{ kind: 'accessEnded' }]);
  });

  test("removes the zone's photo files", async () => {
    const { cloud, member } = await openHousehold('editor');
    await addPhoto(member);
    await syncDevices(member);
    cloud.removeParticipant('Ana', 'Ben');
    await syncDevices(member);
    expect(member.photoStore.listFileRefs()).toEqual([]);
  });

  async function addUnsentPhotoFile() {
    const household = await openHousehold('editor');
    household.member.cloudStore.intercept('uploadPhotos', async () => {
      throw createError('OFFLINE', 'The connection dropped');
    });
    await addPhoto(household.member);
    await syncDevices(household.member);
    return household;
  }

  test('keeps a zone with a photo whose row was uploaded and whose file was not', async () => {
    const { cloud, member } = await addUnsentPhotoFile();
    cloud.removeParticipant('Ana', 'Ben');
    await syncDevices(member);
    expect(getNotices(member)).toMatchObject([
      { kind: 'accessEnding', changes: [{ type: 'photo', action: 'added' }] },
    ]);
  });

  test('counts a photo whose file was not uploaded among the unsent changes', async () => {
    const { member, zoneId } = await addUnsentPhotoFile();
    expect(member.engine.countUnsentChanges(zoneId)).toBe(1);
  });

  async function revokeEditorWithUnsentEdit() {
    const household = await openHousehold('editor');
    await addItem(household.member, 'Drill');
    household.cloud.removeParticipant('Ana', 'Ben');
    await syncDevices(household.member, household.member);
    return household;
  }

  test('keeps a zone with unsent edits and lists them', async () => {
    const { member } = await revokeEditorWithUnsentEdit();
    expect(listItemNames(member)).toContain('Drill');
    expect(getNotices(member)).toMatchObject([
      { kind: 'accessEnding', changes: [{ name: 'Drill' }] },
    ]);
  });

  test('removes that zone when its notice is dismissed', async () => {
    const { member } = await revokeEditorWithUnsentEdit();
    await member.store.run(dismissNotice, { noticeId: getNotices(member)[0].id });
    expect(listZoneIds(member)).toEqual([OWN_ZONE_ID]);
  });

  test('uploads the unsent edits when access returns first', async () => {
    const { cloud, phone, member } = await revokeEditorWithUnsentEdit();
    cloud.putParticipant('Ana', { userName: 'Ben', role: 'editor' });
    await syncDevices(member, phone);
    expect(listItemNames(phone)).toContain('Drill');
  });

  test('downloads the whole zone again after a new invitation', async () => {
    const { cloud, member, zoneId } = await openHousehold('viewer');
    await member.engine.leaveZone(zoneId);
    cloud.putParticipant('Ana', { userName: 'Ben', role: 'viewer' });
    await syncDevices(member);
    expect(listItemNames(member)).toEqual(['Hammer', 'Saw']);
  });
});

test('keeps an unconfirmed zone and still syncs the others', async () => {
  const { member, zoneId } = await openHousehold('editor');
  await member.store.run(seedInventory, { locations: GARAGE });
  member.cloudStore.intercept('read', async (request, send) => {
    if (request.zoneId === zoneId) throw createError('ACCESS_UNCONFIRMED', 'Not picked');
    return send();
  });
  await syncDevices(member);
  expect(member.engine.getStatus()).toMatchObject({
    unconfirmedZoneIds: [zoneId],
    pendingCount: 0,
  });
  expect(listZoneIds(member)).toContain(zoneId);
});

describe('the own zone', () => {
  test('is not created for a user who owns nothing', async () => {
    const { member } = await openHousehold('editor');
    await member.store.run(putZoneRecord);
    await syncDevices(member);
    expect(listRequests(member, 'createOwnZone')).toEqual([]);
    expect(member.engine.getStatus().state).toBe('upToDate');
  });

  test('gets its zone record once an invitation has created it', async () => {
    const { cloud, phone } = await openPhone({ locations: {} });
    await phone.store.run(putZoneRecord);
    await syncDevices(phone);
    cloud.putParticipant('Ana', { userName: 'Ben', role: 'editor' });
    await syncDevices(phone);
    expect(cloud.getZone('Ana').listRecords()).toMatchObject([{ id: ZONE_RECORD_ID }]);
  });

  test('is uploaded again, with its photos, after the cloud lost it', async () => {
    const { cloud, phone, addDevice } = await openTwoDevices();
    const fileRef = await addPhoto(phone);
    await syncDevices(phone);
    cloud.eraseZone('Ana');
    const newPhone = await addDevice('Ana');
    await syncDevices(phone, newPhone);
    expect(listItemNames(newPhone)).toEqual(['Hammer', 'Saw']);
    expect(newPhone.photoStore.listFileRefs()).toEqual([fileRef]);
  });

  test('is not uploaded again unasked after the user erased it', async () => {
    const { cloud, phone } = await openTwoDevices();
    cloud.eraseZone('Ana', 'deletedByUser');
    await syncDevices(phone);
    expect(phone.engine.getStatus().state).toBe('zoneDeleted');
    expect(cloud.getZone('Ana').listRecords()).toEqual([]);
  });

  test('gets back newer fields after the cloud returned to an older version', async () => {
    const { cloud, phone, tablet } = await openTwoDevices();
    const zone = cloud.getZone('Ana');
    const olderRecords = zone.listRecords();
    await renameFirstItem(phone, 'Mallet');
    await syncDevices(phone);
    olderRecords.forEach(zone.putRecord);
    zone.expireCursors();
    await syncDevices(phone, tablet);
    expect(listItemNames(tablet)).toEqual(['Mallet', 'Saw']);
  });
});

describe('a database restored from a system backup', () => {
  /** The tablet's database, with an unsent edit and without its photo files, on a new phone. */
  async function restoreStaleDatabase() {
    const { phone, tablet, addDevice } = await openTwoDevices();
    const fileRef = await addPhoto(tablet);
    await syncDevices(tablet);
    await renameFirstItem(tablet, 'Old name');
    await addItem(tablet, 'Drill');
    phone.clock.advance(1000);
    await renameFirstItem(phone, 'New name');
    await syncDevices(phone);
    const restored = await addDevice('Ana', { database: tablet.database });
    await syncDevices(restored, phone);
    return { phone, restored, fileRef };
  }

  test('merges before it uploads', async () => {
    const { phone } = await restoreStaleDatabase();
    expect(listItemNames(phone)).toEqual(['New name', 'Saw', 'Drill']);
  });

  test('downloads its missing photo files', async () => {
    const { restored, fileRef } = await restoreStaleDatabase();
    expect(restored.photoStore.listFileRefs()).toEqual([fileRef]);
  });
});
