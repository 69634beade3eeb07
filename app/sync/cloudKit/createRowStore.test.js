import times from 'lodash/times';

import { toFailedResult } from '../../../test/fakes/cloudKit/createFakeRecordZone';
import {
  buildCloudRecord,
  readRecords,
  renameCloudRecord,
  savePhotoRecord,
  saveRecord,
  writeRecord,
} from '../../../test/support/cloudRequests';
import { openCloudKitPhone } from '../../../test/support/createCloudKitHarness';
import { OWN_ZONE_ID } from '../../utils/records/recordTypes';

const writeRecords = ({ cloudStore }, records) =>
  cloudStore.write({ zoneId: OWN_ZONE_ID, records });

function mockChangesPage({ cloudKit }, results) {
  const page = { results, changeToken: 'token', moreComing: false };
  jest.spyOn(cloudKit, 'fetchZoneChanges').mockResolvedValueOnce(page);
}

describe('read', () => {
  test('reports more pages when CloudKit has more coming', async () => {
    const { phone } = await openCloudKitPhone();
    await writeRecords(
      phone,
      times(201, () => buildCloudRecord()),
    );
    const page = await phone.cloudStore.read({ zoneId: OWN_ZONE_ID, cursor: null });
    expect(page.hasMore).toBe(true);
  });

  test('requests no asset with the rows', async () => {
    const { phone } = await openCloudKitPhone();
    await phone.cloudStore.uploadPhotos(await savePhotoRecord(phone));
    const fetchZoneChanges = jest.spyOn(phone.cloudKit, 'fetchZoneChanges');
    await readRecords(phone);
    expect(fetchZoneChanges).toHaveBeenCalledWith(expect.anything(), null, ['payload']);
  });

  test('returns a row with an undecodable payload without fields', async () => {
    const { phone, container } = await openCloudKitPhone();
    container
      .getAccount('Ana')
      .zone.putRecord({ recordName: 'a', recordType: 'InventoryRow', payload: '{' });
    expect((await readRecords(phone)).records).toEqual([
      { id: 'a', cloudVersion: expect.any(String) },
    ]);
  });

  test('returns a record that CloudKit cannot read without fields', async () => {
    const { phone } = await openCloudKitPhone();
    mockChangesPage(phone, [toFailedResult('a', 'other')]);
    expect((await readRecords(phone)).records).toEqual([{ id: 'a', cloudVersion: null }]);
  });

  test('rejects the page when one record failed temporarily', async () => {
    const { phone } = await openCloudKitPhone();
    mockChangesPage(phone, [toFailedResult('a', 'networkFailure')]);
    await expect(readRecords(phone)).rejects.toMatchObject({ code: 'OFFLINE' });
  });
});

describe('write', () => {
  test('returns the results in the order of the records', async () => {
    const { phone } = await openCloudKitPhone();
    const records = times(3, () => buildCloudRecord());
    const results = await writeRecords(phone, records);
    expect(results.map(({ id }) => id)).toEqual(records.map(({ id }) => id));
  });

  test('uploads new rows without fetching them', async () => {
    const { phone } = await openCloudKitPhone();
    const fetchRecords = jest.spyOn(phone.cloudKit, 'fetchRecords');
    await saveRecord(phone);
    expect(fetchRecords).not.toHaveBeenCalled();
  });

  test('answers a change between its fetch and its save with a conflict', async () => {
    const { phone, createDevice } = await openCloudKitPhone();
    const record = await saveRecord(phone);
    const { saveRecords } = phone.cloudKit;
    jest.spyOn(phone.cloudKit, 'saveRecords').mockImplementationOnce(async (...parameters) => {
      await saveRecord(await createDevice('Ana'), renameCloudRecord(record, 'Attic'));
      return saveRecords(...parameters);
    });

    const result = await writeRecord(phone, renameCloudRecord(record, 'Shed'));

    expect(result).toMatchObject({ status: 'conflict', record: { fields: { name: 'Attic' } } });
  });

  test('answers with a conflict when a recreated zone repeats the change tag', async () => {
    const { phone, container } = await openCloudKitPhone();
    const record = await saveRecord(phone);
    container.deleteZone('Ana');
    await phone.cloudStore.createOwnZone();
    await saveRecord(phone, { ...renameCloudRecord(record, 'Attic'), cloudVersion: null });
    expect((await writeRecord(phone, record)).status).toBe('conflict');
  });

  test('rejects more than maxBatchSize rows with BATCH_TOO_LARGE', async () => {
    const { phone } = await openCloudKitPhone();
    const records = times(phone.cloudStore.maxBatchSize + 1, () => buildCloudRecord());
    await expect(writeRecords(phone, records)).rejects.toMatchObject({ code: 'BATCH_TOO_LARGE' });
  });

  test('does not report READ_ONLY, which discards edits, for the own zone', async () => {
    const { phone } = await openCloudKitPhone();
    const record = buildCloudRecord();
    jest
      .spyOn(phone.cloudKit, 'saveRecords')
      .mockResolvedValueOnce([toFailedResult(record.id, 'permissionFailure')]);
    expect((await writeRecord(phone, record)).code).toBe('CLOUD_UNAVAILABLE');
  });
});
