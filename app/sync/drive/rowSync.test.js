import { strToU8 } from 'fflate';
import times from 'lodash/times';

import { decodeArchive, encodeArchive } from './archive';
import {
  buildCloudRecord,
  readRecords,
  renameCloudRecord,
  saveRecord,
  writeRecord,
} from '../../../test/support/cloudRequests';
import { isDownload, isUpload } from '../../../test/support/createDriveHarness';
import { setUpDriveTest } from '../../../test/support/setUpDriveTest';
import { OWN_ZONE_ID } from '../../utils/records/recordTypes';

const context = setUpDriveTest();

const writeMany = (count) =>
  context.phone.cloudStore.write({
    zoneId: OWN_ZONE_ID,
    records: times(count, () => buildCloudRecord()),
  });

function editArchive(edit) {
  const file = context.getInventoryFile();
  const archive = decodeArchive(file.bytes);
  edit(archive);
  context.replaceContent(file, encodeArchive(archive));
}

describe('cost', () => {
  test('makes one request when nothing changed', async () => {
    await saveRecord(context.phone);
    const { cursor } = await readRecords(context.phone);
    const requests = await context.recordRequests(() => readRecords(context.phone, { cursor }));
    expect(requests).toHaveLength(1);
  });

  test('makes one request after a restart when nothing changed', async () => {
    await saveRecord(context.phone);
    const { cursor } = await readRecords(context.phone);
    const phone = context.phone.restart();
    expect(await context.recordRequests(() => readRecords(phone, { cursor }))).toHaveLength(1);
  });

  test('makes one request for an unchanged shared zone', async () => {
    const { member, zoneId } = await context.addMember();
    const { cursor } = await readRecords(member, { zoneId });
    const requests = await context.recordRequests(() => readRecords(member, { zoneId, cursor }));
    expect(requests).toHaveLength(1);
  });

  test('downloads nothing for an edit after its own upload', async () => {
    const record = await saveRecord(context.phone);
    const requests = await context.recordRequests(() =>
      saveRecord(context.phone, renameCloudRecord(record, 'Attic')),
    );
    expect(requests.filter(isDownload)).toEqual([]);
  });

  test('uploads 2,000 rows in one request', async () => {
    const requests = await context.recordRequests(() => writeMany(2000));
    expect(requests.filter(isUpload)).toHaveLength(1);
  });

  test('uploads nothing when every row conflicts', async () => {
    const record = await saveRecord(context.phone);
    const requests = await context.recordRequests(() =>
      writeRecord(context.phone, { ...record, cloudVersion: null }),
    );
    expect(requests.filter(isUpload)).toEqual([]);
  });
});

describe('pages', () => {
  test('reads several pages from one download', async () => {
    await writeMany(1500);
    const tablet = await context.createDevice('Ana');
    const requests = await context.recordRequests(() => readRecords(tablet));
    expect(requests.map(isDownload)).toEqual([false, true]);
  });

  test('returns a row of an earlier page that changed before the last page', async () => {
    await writeMany(1500);
    const tablet = await context.createDevice('Ana');
    await tablet.cloudStore.listZones();
    const { records, cursor } = await tablet.cloudStore.read({ zoneId: OWN_ZONE_ID, cursor: null });
    const renamed = await saveRecord(context.phone, renameCloudRecord(records[0], 'Attic'));
    expect((await readRecords(tablet, { cursor })).records).toContainEqual(renamed);
  });
});

describe('concurrent uploads', () => {
  test('keeps a row that another device saved just before the upload', async () => {
    const tablet = await context.createDevice('Ana');
    context.drive.interceptOnce(isUpload, async (createResponse) => {
      await saveRecord(tablet);
      return createResponse();
    });
    await saveRecord(context.phone);
    expect((await readRecords(tablet)).records).toHaveLength(2);
  });

  test('reports a conflict with a version saved just before the upload', async () => {
    const record = await saveRecord(context.phone);
    const tablet = await context.createDevice('Ana');
    context.drive.interceptOnce(isUpload, async (createResponse) => {
      await saveRecord(tablet, renameCloudRecord(record, 'Attic'));
      return createResponse();
    });
    const result = await writeRecord(context.phone, renameCloudRecord(record, 'Shed'));
    expect(result).toMatchObject({ status: 'conflict', record: { fields: { name: 'Attic' } } });
  });
});

describe('a file replaced by an older revision', () => {
  async function saveAndRevert({ readsBeforeRevert }) {
    await saveRecord(context.phone);
    let { cursor } = await readRecords(context.phone);
    const olderBytes = context.getInventoryFile().bytes;
    await saveRecord(context.phone);
    if (readsBeforeRevert) ({ cursor } = await readRecords(context.phone, { cursor }));
    context.replaceContent(context.getInventoryFile(), olderBytes);
    return cursor;
  }

  const expectExpiredCursor = (device, cursor) =>
    expect(readRecords(device, { cursor })).rejects.toMatchObject({ code: 'CURSOR_EXPIRED' });

  test('expires a cursor from the lost revision', async () => {
    await expectExpiredCursor(context.phone, await saveAndRevert({ readsBeforeRevert: true }));
  });

  test('expires the cursor of a restarted device whose last upload was lost', async () => {
    const cursor = await saveAndRevert({ readsBeforeRevert: false });
    await expectExpiredCursor(context.phone.restart(), cursor);
  });

  test('still reports the lost upload after another upload', async () => {
    const cursor = await saveAndRevert({ readsBeforeRevert: false });
    await saveRecord(context.phone);
    await expectExpiredCursor(context.phone, cursor);
  });

  test('accepts the cursor of the full read that follows', async () => {
    await saveAndRevert({ readsBeforeRevert: false });
    const { cursor } = await readRecords(context.phone);
    expect((await readRecords(context.phone, { cursor })).records).toEqual([]);
  });
});

describe.each([
  [
    'foreign content',
    'CLOUD_DATA_UNREADABLE',
    (file) => context.replaceContent(file, strToU8('A shopping list')),
  ],
  [
    'a cut end',
    'CLOUD_DATA_UNREADABLE',
    (file) => context.replaceContent(file, file.bytes.subarray(0, -5)),
  ],
  [
    'a damaged shard',
    'CLOUD_DATA_UNREADABLE',
    () => editArchive(({ entries }) => entries.forEach((bytes) => bytes.fill(7))),
  ],
  [
    'no history',
    'CLOUD_DATA_UNREADABLE',
    () => editArchive(({ metadata }) => delete metadata.history),
  ],
  [
    'a newer schemaVersion',
    'CLOUD_DATA_TOO_NEW',
    () => editArchive(({ metadata }) => Object.assign(metadata, { schemaVersion: 2 })),
  ],
])('a file with %s', (_description, code, changeFile) => {
  let record;
  beforeEach(async () => {
    record = await saveRecord(context.phone);
    changeFile(context.getInventoryFile());
  });

  test(`fails a read with ${code}`, async () => {
    await expect(readRecords(context.phone)).rejects.toMatchObject({ code });
  });

  test('is not overwritten', async () => {
    const { checksum } = context.getInventoryFile();
    const result = await writeRecord(context.phone, renameCloudRecord(record, 'Attic'));
    expect([result.code, context.getInventoryFile().checksum]).toEqual([code, checksum]);
  });
});

test('keeps header properties that it does not know', async () => {
  await saveRecord(context.phone);
  editArchive(({ metadata }) => Object.assign(metadata, { theme: 'blue' }));
  await saveRecord(context.phone);
  expect(decodeArchive(context.getInventoryFile().bytes).metadata.theme).toBe('blue');
});

test('downloads again after a body that ended early', async () => {
  const record = await saveRecord(context.phone);
  context.drive.interceptOnce(isDownload, (createResponse) => {
    const response = createResponse();
    return { ...response, bytes: response.bytes.subarray(0, 20) };
  });
  expect((await readRecords(await context.createDevice('Ana'))).records).toEqual([record]);
});
