import { randomUUID } from 'node:crypto';

import { OWN_ZONE_ID } from '../../app/utils/records/recordTypes';

/** Returns a CloudRecord that has never been uploaded. */
export function buildCloudRecord(type = 'location', fields = { name: 'Garage', sortIndex: 0 }) {
  const timestamps = Object.fromEntries(Object.keys(fields).map((name) => [name, 1000]));
  return { id: randomUUID(), type, fields, timestamps, cloudVersion: null };
}

export function renameCloudRecord(record, name) {
  const timestamps = { ...record.timestamps, name: record.timestamps.name + 1 };
  return { ...record, fields: { ...record.fields, name }, timestamps };
}

/** Reads every page after `cursor`. Like a sync, it starts with listZones. */
export async function readRecords({ cloudStore }, { zoneId = OWN_ZONE_ID, cursor = null } = {}) {
  await cloudStore.listZones();
  const records = [];
  let page = { cursor, hasMore: true };
  while (page.hasMore) {
    page = await cloudStore.read({ zoneId, cursor: page.cursor });
    records.push(...page.records);
  }
  return { records, cursor: page.cursor };
}

/** Resolves to the WriteResult of `record`. A rejection of the whole call becomes a failed one. */
export async function writeRecord({ cloudStore }, record, zoneId = OWN_ZONE_ID) {
  try {
    await cloudStore.listZones();
    return (await cloudStore.write({ zoneId, records: [record] }))[0];
  } catch (error) {
    if (!error.code) throw error;
    return { id: record.id, status: 'failed', code: error.code };
  }
}

/** Resolves to `record` with the cloudVersion that its upload received. */
export async function saveRecord(device, record = buildCloudRecord(), zoneId = OWN_ZONE_ID) {
  const result = await writeRecord(device, record, zoneId);
  expect(result).toEqual({ id: record.id, status: 'saved', cloudVersion: expect.any(String) });
  return { ...record, cloudVersion: result.cloudVersion };
}

/** Saves a photo's row and local file, and resolves to the PhotoRequest for it. */
export async function savePhotoRecord(device, zoneId = OWN_ZONE_ID) {
  const fileRef = await device.photoStore.importPhoto('file:///camera/openBin.jpg');
  const binId = randomUUID();
  const record = buildCloudRecord('photo', { binId, fileRef, takenAt: 1000 });
  await saveRecord(device, record, zoneId);
  return { zoneId, photos: [{ id: record.id, binId, fileRef }] };
}
