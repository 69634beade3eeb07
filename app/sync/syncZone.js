import { revertPendingRecords } from './commands/recordCommands';
import {
  endZoneAccess,
  makeZoneReadOnly,
  resetCloudState,
  skipEmptyOwnZone,
} from './commands/zoneCommands';
import { checkCloudRecord, pullZone, readPages } from './pullZone';
import { pushZone } from './pushZone';
import { hasUserRecords } from './syncMetadata';
import { OWN_ZONE_ID } from '../utils/records/recordTypes';

const ABSENT_ZONE_CODES = ['ZONE_MISSING', 'ZONE_DELETED_BY_USER'];

async function pullAndPush(context, zoneId) {
  await pullZone(context, zoneId);
  await pushZone(context, zoneId);
}

/** The device keeps no copy of a row as it was before an edit, so this reads the zone again. */
async function revertRejectedEdits(context, zoneId) {
  const { store } = context;
  await store.run(makeZoneReadOnly, { zoneId });

  const cloudRecordsById = new Map();
  await readPages(context, { zoneId, cursor: null }, ({ records }) =>
    records
      .filter((record) => store.reader.getRecord(zoneId, record?.id)?.isPending)
      .filter((record) => checkCloudRecord(context, zoneId, record))
      .forEach((record) => cloudRecordsById.set(record.id, record)),
  );
  await store.run(revertPendingRecords, { zoneId, cloudRecordsById });
}

/** The reset comes first, so that a crash in between cannot leave the new zone without its rows. */
export async function recreateOwnZone({ store, cloudStore }) {
  await store.run(resetCloudState, { zoneId: OWN_ZONE_ID });
  await cloudStore.createOwnZone();
}

async function recoverOwnZone(context, error) {
  const { store } = context;
  const zoneId = OWN_ZONE_ID;
  // Nothing is created in the cloud of someone who owns nothing, such as a household member.
  if (!hasUserRecords(store.reader, zoneId)) {
    await store.run(skipEmptyOwnZone);
    return;
  }
  if (error.code === 'ZONE_DELETED_BY_USER') throw error;
  await recreateOwnZone(context);
  await pullAndPush(context, zoneId);
}

async function syncAndRepairZone(context, zoneId) {
  try {
    await pullAndPush(context, zoneId);
  } catch (error) {
    if (zoneId === OWN_ZONE_ID && ABSENT_ZONE_CODES.includes(error.code)) {
      await recoverOwnZone(context, error);
    } else if (error.code === 'CURSOR_EXPIRED') {
      await context.store.run(resetCloudState, { zoneId });
      await pullAndPush(context, zoneId);
    } else {
      throw error;
    }
  }
}

/** Pulls, merges and pushes one zone. Rejects with what the engine cannot repair by itself. */
export async function syncZone(context, zoneId) {
  const { store, photoStore } = context;
  try {
    await syncAndRepairZone(context, zoneId);
  } catch (error) {
    if (zoneId === OWN_ZONE_ID) throw error;
    if (error.code === 'READ_ONLY') await revertRejectedEdits(context, zoneId);
    else if (error.code === 'ACCESS_REVOKED')
      await store.run(endZoneAccess, { zoneId, photoStore });
    else throw error;
  }
}
