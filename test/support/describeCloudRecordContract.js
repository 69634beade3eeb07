import {
  buildCloudRecord,
  readRecords,
  renameCloudRecord,
  savePhotoRecord,
  saveRecord,
  writeRecord,
} from './cloudRequests';
import { OWN_ZONE_ID } from '../../app/utils/records/recordTypes';

/** The part of describeCloudStoreContract about one account's zone, rows and photos. */
export function describeCloudRecordContract(context) {
  const createTablet = () => context.harness.createDevice('Ana');

  describe('accounts and zones', () => {
    test('reports one accountId on every device of a user', async () => {
      const account = await context.phone.cloudStore.getAccount();
      expect(account).toEqual({ status: 'available', accountId: expect.any(String) });
      expect(await (await createTablet()).cloudStore.getAccount()).toEqual(account);
    });

    test('reports another accountId for another user', async () => {
      const { accountId } = await context.phone.cloudStore.getAccount();
      const { cloudStore } = await context.harness.createDevice('Ben');
      expect((await cloudStore.getAccount()).accountId).not.toBe(accountId);
    });

    test('lists the own zone before it exists', async () => {
      const { cloudStore } = await context.harness.createDevice('Ben');
      expect(await cloudStore.listZones()).toMatchObject([{ id: OWN_ZONE_ID, role: 'owner' }]);
    });

    test('rejects a read of an own zone that does not exist', async () => {
      const device = await context.harness.createDevice('Ben');
      await expect(readRecords(device)).rejects.toMatchObject({ code: 'ZONE_MISSING' });
    });

    test('keeps the rows when another device creates the own zone again', async () => {
      const record = await saveRecord(context.phone);
      const tablet = await createTablet();
      await tablet.cloudStore.createOwnZone();
      expect((await readRecords(tablet)).records).toEqual([record]);
    });

    test("keeps one user's rows from another user", async () => {
      await saveRecord(context.phone);
      const device = await context.harness.createDevice('Ben');
      await device.cloudStore.createOwnZone();
      expect((await readRecords(device)).records).toEqual([]);
    });
  });

  describe('rows', () => {
    test('returns unknown types and fields as they were written', async () => {
      const fields = { name: 'Cajón ☃', extra: { list: [1, null] }, deletedAt: null };
      const record = await saveRecord(context.phone, buildCloudRecord('drawer', fields));
      expect((await readRecords(await createTablet())).records).toEqual([record]);
    });

    test('returns a row that changed after the cursor', async () => {
      const tablet = await createTablet();
      const record = await saveRecord(context.phone);
      const { cursor } = await readRecords(tablet);
      const renamed = await saveRecord(context.phone, renameCloudRecord(record, 'Attic'));
      expect((await readRecords(tablet, { cursor })).records).toEqual([renamed]);
    });

    test('returns no row when nothing changed after the cursor', async () => {
      await saveRecord(context.phone);
      const { cursor } = await readRecords(context.phone);
      expect((await readRecords(context.phone, { cursor })).records).toEqual([]);
    });

    test('saves a batch of maxBatchSize rows, up to 500', async () => {
      const { cloudStore } = context.phone;
      const length = Math.min(cloudStore.maxBatchSize, 500);
      const records = Array.from({ length }, () => buildCloudRecord());
      await cloudStore.write({ zoneId: OWN_ZONE_ID, records });
      expect((await readRecords(await createTablet())).records).toHaveLength(length);
    });

    test("answers a stale cloudVersion with the cloud's row", async () => {
      const record = await saveRecord(context.phone);
      const renamed = await saveRecord(context.phone, renameCloudRecord(record, 'Attic'));
      const result = await writeRecord(await createTablet(), renameCloudRecord(record, 'Shed'));
      expect(result).toEqual({ id: record.id, status: 'conflict', record: renamed });
    });

    test('answers a repeated first upload with a conflict', async () => {
      const record = await saveRecord(context.phone);
      const result = await writeRecord(context.phone, { ...record, cloudVersion: null });
      expect(result).toEqual({ id: record.id, status: 'conflict', record });
    });

    test('saves the other rows of a batch that has a conflict', async () => {
      const staleRecord = { ...(await saveRecord(context.phone)), cloudVersion: null };
      const records = [staleRecord, buildCloudRecord()];
      const results = await context.phone.cloudStore.write({ zoneId: OWN_ZONE_ID, records });
      expect(results.find(({ id }) => id === records[1].id).status).toBe('saved');
    });

    test("keeps a row's cloudVersion valid when another row changes", async () => {
      const record = await saveRecord(context.phone);
      await saveRecord(await createTablet());
      const result = await writeRecord(context.phone, renameCloudRecord(record, 'Attic'));
      expect(result.status).toBe('saved');
    });

    test('answers missing for a cloudVersion whose row the zone lacks', async () => {
      const record = await saveRecord(context.phone);
      const device = await context.harness.createDevice('Ben');
      await device.cloudStore.createOwnZone();
      expect(await writeRecord(device, record)).toEqual({ id: record.id, status: 'missing' });
    });

    test('fails a write with OFFLINE without a network', async () => {
      context.phone.network.setOnline(false);
      expect(await writeRecord(context.phone, buildCloudRecord())).toMatchObject({
        code: 'OFFLINE',
      });
    });
  });

  describe('photos', () => {
    async function downloadOnTablet(request) {
      const tablet = await createTablet();
      await readRecords(tablet);
      const [{ code }] = await tablet.cloudStore.downloadPhotos(request);
      return { code, fileRefs: tablet.photoStore.listFileRefs() };
    }

    test("saves an uploaded photo into another device's PhotoStore", async () => {
      const request = await savePhotoRecord(context.phone);
      await context.phone.cloudStore.uploadPhotos(request);
      const fileRefs = [request.photos[0].fileRef];
      expect(await downloadOnTablet(request)).toEqual({ code: null, fileRefs });
    });

    test('accepts a repeated upload', async () => {
      const request = await savePhotoRecord(context.phone);
      await context.phone.cloudStore.uploadPhotos(request);
      const results = await context.phone.cloudStore.uploadPhotos(request);
      expect(results).toMatchObject([{ id: request.photos[0].id, code: null }]);
    });

    test('answers PHOTO_MISSING before the upload', async () => {
      const request = await savePhotoRecord(context.phone);
      expect(await downloadOnTablet(request)).toEqual({ code: 'PHOTO_MISSING', fileRefs: [] });
    });

    test('answers PHOTO_MISSING after a repeated deletion', async () => {
      const request = await savePhotoRecord(context.phone);
      await context.phone.cloudStore.uploadPhotos(request);
      await context.phone.cloudStore.deletePhotos(request);
      await context.phone.cloudStore.deletePhotos(request);
      expect(await downloadOnTablet(request)).toEqual({ code: 'PHOTO_MISSING', fileRefs: [] });
    });

    test('keeps photo files out of the rows', async () => {
      await context.phone.cloudStore.uploadPhotos(await savePhotoRecord(context.phone));
      expect((await readRecords(await createTablet())).records).toMatchObject([{ type: 'photo' }]);
    });
  });
}
