import { syncDevices } from '../../test/support/openSyncDevice';
import {
  addItem,
  listItemNames,
  listRequests,
  openTwoDevices,
} from '../../test/support/syncFixtures';

const SECOND_MS = 1000;
const MINUTE_MS = 60 * SECOND_MS;

let fixture;
let phone;
let tablet;
let stopEngine;

const advanceTime = (durationMs = 0) => jest.advanceTimersByTimeAsync(durationMs);
const countSyncs = () => listRequests(phone, 'listZones').length;

/** Resolves to the item names that the phone has uploaded. */
async function listUploadedNames() {
  await syncDevices(tablet);
  return listItemNames(tablet);
}

beforeEach(async () => {
  fixture = await openTwoDevices();
  ({ phone, tablet } = fixture);
  jest.useFakeTimers();
  stopEngine = phone.engine.start();
  await advanceTime();
  phone.cloudStore.calls.length = 0;
});

afterEach(() => {
  stopEngine();
  jest.useRealTimers();
});

describe('triggers', () => {
  test('sends a burst of writes in one request', async () => {
    await addItem(phone, 'Drill');
    await addItem(phone, 'Level');
    await advanceTime(SECOND_MS);
    expect(listRequests(phone, 'write').map(({ records }) => records.length)).toEqual([2]);
  });

  test('syncs on reconnect', async () => {
    phone.network.setOnline(false);
    await addItem(phone, 'Drill');
    await advanceTime(SECOND_MS);
    phone.network.setOnline(true);
    await advanceTime();
    expect(await listUploadedNames()).toContain('Drill');
  });

  test('syncs on a remote change', async () => {
    await addItem(tablet, 'Drill');
    await syncDevices(tablet);
    await advanceTime();
    expect(listItemNames(phone)).toContain('Drill');
  });

  test('syncs on return to the foreground', async () => {
    phone.appState.setForeground(false);
    phone.appState.setForeground(true);
    await advanceTime();
    expect(countSyncs()).toBe(1);
  });

  test('sends a write at once when the app goes to the background', async () => {
    await addItem(phone, 'Drill');
    phone.appState.setForeground(false);
    await advanceTime();
    expect(await listUploadedNames()).toContain('Drill');
  });

  test('checks every five minutes in case a push was dropped', async () => {
    await advanceTime(10 * MINUTE_MS);
    expect(countSyncs()).toBe(2);
  });

  test('makes no request once it is stopped', async () => {
    await addItem(phone, 'Drill');
    stopEngine();
    await advanceTime(10 * MINUTE_MS);
    expect(phone.cloudStore.calls).toEqual([]);
  });
});

describe('backoff', () => {
  test('sends the queue by itself once a transient failure has passed', async () => {
    const stopFailing = phone.cloudStore.failCalls('write', 'CLOUD_UNAVAILABLE');
    await addItem(phone, 'Drill');
    await advanceTime(10 * SECOND_MS);
    stopFailing();
    await advanceTime(MINUTE_MS);
    expect(await listUploadedNames()).toContain('Drill');
  });

  test('waits longer after each failure', async () => {
    phone.cloudStore.failCalls('listZones', 'CLOUD_UNAVAILABLE');
    await phone.engine.syncNow();
    await advanceTime(2 * MINUTE_MS);
    expect([6, 7]).toContain(countSyncs());
  });

  test('makes no request before retryAfterMs, whatever the trigger', async () => {
    phone.cloudStore.failCalls('listZones', 'RATE_LIMITED', { retryAfterMs: MINUTE_MS });
    await phone.engine.syncNow();
    await addItem(phone, 'Drill');
    await advanceTime(MINUTE_MS - 1);
    expect(countSyncs()).toBe(1);
  });

  test('tries again at retryAfterMs', async () => {
    phone.cloudStore.failCalls('listZones', 'RATE_LIMITED', { retryAfterMs: MINUTE_MS });
    await phone.engine.syncNow();
    await advanceTime(MINUTE_MS);
    expect(countSyncs()).toBe(2);
  });
});

describe('status', () => {
  test('counts the waiting changes while offline', async () => {
    phone.network.setOnline(false);
    await addItem(phone, 'Drill');
    await addItem(phone, 'Level');
    expect(phone.engine.getStatus()).toMatchObject({ state: 'offline', pendingCount: 2 });
  });

  test('stays up to date during a check that finds nothing', async () => {
    const states = new Set();
    phone.engine.subscribe(() => states.add(phone.engine.getStatus().state));
    await advanceTime(10 * MINUTE_MS);
    expect(Array.from(states)).toEqual(['upToDate']);
  });

  test('reports the first pull from the sign-in to its end', async () => {
    const { engine } = await fixture.addDevice('Ana');
    const values = [];
    engine.subscribe(() => values.push(engine.getStatus().isFirstPullRunning));
    await engine.syncNow();
    expect([values[0], values.at(-1)]).toEqual([true, false]);
  });

  test('does not report a first pull that is failing', async () => {
    const { engine, cloudStore } = await fixture.addDevice('Ana');
    cloudStore.failCalls('read', 'CLOUD_UNAVAILABLE');
    await engine.syncNow();
    expect(engine.getStatus()).toMatchObject({ state: 'failed', isFirstPullRunning: false });
  });
});
