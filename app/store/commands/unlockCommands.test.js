import { recordOwnerUnlock } from './unlockCommands';
import { openTestStore } from '../../../test/support/openTestStore';
import { OWN_ZONE_ID, ZONE_RECORD_ID } from '../../utils/records/recordTypes';

const isZoneUnlocked = (store) => store.getSnapshot().zones[0].isUnlocked;

function receiveZoneRecord(transaction, { isUnlocked }) {
  transaction.putRecord({
    zoneId: OWN_ZONE_ID,
    id: ZONE_RECORD_ID,
    type: 'zone',
    fields: { isUnlocked },
    timestamps: { isUnlocked: transaction.now },
    cloudVersion: 'remote',
    isPending: false,
  });
}

test('leaves no pending row on a locked fresh install', async () => {
  const store = await openTestStore();
  await store.run(recordOwnerUnlock, { isUnlocked: false });
  expect(store.reader.countPendingRecords()).toBe(0);
});

test('marks the own zone as unlocked', async () => {
  const store = await openTestStore();
  await store.run(recordOwnerUnlock, { isUnlocked: true });
  expect(isZoneUnlocked(store)).toBe(true);
});

test('uploads nothing when the zone record is already unlocked', async () => {
  const store = await openTestStore();
  await store.run(receiveZoneRecord, { isUnlocked: true });
  await store.run(recordOwnerUnlock, { isUnlocked: true });
  expect(store.reader.countPendingRecords()).toBe(0);
});

test('locks the zone after a refund', async () => {
  const store = await openTestStore();
  await store.run(recordOwnerUnlock, { isUnlocked: true });
  await store.run(recordOwnerUnlock, { isUnlocked: false });
  expect(isZoneUnlocked(store)).toBe(false);
});

test('keeps the unlock of another device when this one was never unlocked', async () => {
  const store = await openTestStore();
  await store.run(receiveZoneRecord, { isUnlocked: true });
  await store.run(recordOwnerUnlock, { isUnlocked: false });
  expect(isZoneUnlocked(store)).toBe(true);
});

test('locks only once when another device unlocks the zone again', async () => {
  const store = await openTestStore();
  await store.run(recordOwnerUnlock, { isUnlocked: true });
  await store.run(recordOwnerUnlock, { isUnlocked: false });
  await store.run(receiveZoneRecord, { isUnlocked: true });
  await store.run(recordOwnerUnlock, { isUnlocked: false });
  expect(isZoneUnlocked(store)).toBe(true);
});
