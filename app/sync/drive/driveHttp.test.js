import { createDriveHttp } from './driveHttp';
import { createFakeNetwork } from '../../../test/fakes/basicFakes';
import { buildErrorResponse } from '../../../test/fakes/drive/createFakeDrive';
import {
  buildCloudRecord,
  readRecords,
  saveRecord,
  writeRecord,
} from '../../../test/support/cloudRequests';
import { isUpload } from '../../../test/support/createDriveHarness';
import { setUpDriveTest } from '../../../test/support/setUpDriveTest';

describe('responses', () => {
  const context = setUpDriveTest();

  function listZonesWithResponse(response) {
    context.drive.interceptOnce(
      () => true,
      () => response,
    );
    return context.phone.cloudStore.listZones();
  }

  test.each([
    [403, 'userRateLimitExceeded', 'RATE_LIMITED'],
    [403, 'rateLimitExceeded', 'RATE_LIMITED'],
    [403, 'dailyLimitExceeded', 'RATE_LIMITED'],
    [429, 'rateLimitExceeded', 'RATE_LIMITED'],
    [403, 'domainPolicy', 'DRIVE_BLOCKED'],
    [403, 'insufficientFilePermissions', 'READ_ONLY'],
    [403, 'forbidden', 'FORBIDDEN'],
    [500, 'backendError', 'CLOUD_UNAVAILABLE'],
  ])('maps status %d with reason %s to %s', async (status, reason, code) => {
    const response = buildErrorResponse(status, reason);
    await expect(listZonesWithResponse(response)).rejects.toMatchObject({ code });
  });

  test('passes Retry-After on in milliseconds', async () => {
    const response = buildErrorResponse(429, 'rateLimitExceeded', { 'retry-after': '7' });
    await expect(listZonesWithResponse(response)).rejects.toMatchObject({ retryAfterMs: 7000 });
  });

  test.each([200, 502])('treats an HTML page with status %d as transient', async (status) => {
    const response = { status, headers: {}, bytes: Buffer.from('<html></html>') };
    await expect(listZonesWithResponse(response)).rejects.toMatchObject({
      code: 'CLOUD_UNAVAILABLE',
    });
  });

  test('treats a dropped connection as transient', async () => {
    context.drive.interceptOnce(isUpload, () => null);
    expect((await writeRecord(context.phone, buildCloudRecord())).code).toBe('CLOUD_UNAVAILABLE');
  });

  test("fails an editor's write with STORAGE_FULL when the owner's storage is full", async () => {
    const { member, zoneId } = await context.addMember();
    context.drive.getUser('Ana').isStorageFull = true;
    expect((await writeRecord(member, buildCloudRecord(), zoneId)).code).toBe('STORAGE_FULL');
  });

  test('replaces an expired token and repeats the request', async () => {
    const record = await saveRecord(context.phone);
    context.drive.expireTokens();
    expect((await readRecords(context.phone)).records).toEqual([record]);
  });

  test('follows the pages of a listing', async () => {
    const record = await saveRecord(context.phone);
    context.drive.settings.pageSize = 3;
    expect((await readRecords(await context.createDevice('Ana'))).records).toEqual([record]);
  });
});

describe('timeout', () => {
  beforeEach(() => jest.useFakeTimers());
  afterEach(() => jest.useRealTimers());

  test('rejects when a body never ends', async () => {
    const fetch = async () => ({ status: 200, arrayBuffer: () => new Promise(() => {}) });
    const sendRequest = createDriveHttp({ fetch, network: createFakeNetwork() }, () => 'token');
    const result = sendRequest({ method: 'GET', url: '/' }).catch((error) => error.code);
    await jest.advanceTimersByTimeAsync(30000);
    expect(await result).toBe('CLOUD_UNAVAILABLE');
  });
});
