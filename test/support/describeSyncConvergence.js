import fc from 'fast-check';
import groupBy from 'lodash/groupBy';
import sortBy from 'lodash/sortBy';

import { createSyncSimulation, DEVICE_COUNT } from './createSyncSimulation';
import { COMMAND_NAMES } from './randomCommands';

const SEED = 20270111;
const MAX_STEP_COUNT = 40;
const TIMEOUT_PER_HISTORY_MS = 10000;
const MINUTE_MS = 60 * 1000;

const WEIGHTS_BY_STEP_KIND = {
  edit: 10,
  editAfterFastClock: 2,
  sync: 4,
  disconnect: 1,
  reconnect: 2,
  loseResponse: 1,
  editDuringUpload: 2,
  syncOtherBeforeUpload: 2,
  restartDuringUpload: 1,
  restartDuringCommit: 1,
};

const stepArbitrary = fc.record({
  kind: fc.oneof(
    ...Object.entries(WEIGHTS_BY_STEP_KIND).map(([kind, weight]) => ({
      arbitrary: fc.constant(kind),
      weight,
    })),
  ),
  index: fc.nat(DEVICE_COUNT - 1),
  // Steps of exactly no time or an hour make two devices write equal timestamps.
  elapsedMs: fc.constantFrom(0, 1, MINUTE_MS, 60 * MINUTE_MS),
  statementCount: fc.nat(4),
  command: fc.record({
    name: fc.constantFrom(...COMMAND_NAMES),
    indexes: fc.tuple(fc.nat(5), fc.nat(5)),
    text: fc.constantFrom('Ant', 'Bee', 'Cat', 'Dog', 'Elk'),
  }),
});

function listSyncedRecords({ store, zoneId }) {
  const records = sortBy(store.reader.listRecords(zoneId), 'id');
  return records.map(({ id, type, fields, timestamps }) => ({ id, type, fields, timestamps }));
}

function expectEqualDevices(devices) {
  for (const device of devices) {
    expect(device.engine.getStatus()).toMatchObject({ state: 'upToDate', pendingCount: 0 });
    expect(listSyncedRecords(device)).toEqual(listSyncedRecords(devices[0]));
  }
}

/** Derives the expected values from the log of commands alone, without the app's merge rule. */
function expectLatestWrites({ store, zoneId }, acceptedWrites) {
  expect(acceptedWrites.filter((write) => write.timestamp <= write.previousTimestamp)).toEqual([]);

  for (const writes of Object.values(groupBy(acceptedWrites, ({ id, name }) => `${id} ${name}`))) {
    const [{ id, name }] = writes;
    const latestTimestamp = Math.max(...writes.map(({ timestamp }) => timestamp));
    const latestWrites = writes.filter(({ timestamp }) => timestamp === latestTimestamp);
    const { fields } = store.reader.getRecord(zoneId, id);
    expect(latestWrites.map(({ value }) => value)).toContainEqual(fields[name]);
  }
}

async function checkHistory(createHarness, steps) {
  const harness = await createHarness();
  try {
    const simulation = await createSyncSimulation(harness);
    for (const step of steps) await simulation.runStep(step);
    await simulation.settle();
    expectEqualDevices(simulation.devices);
    expectLatestWrites(simulation.devices[0], simulation.acceptedWrites);
    simulation.close();
  } finally {
    await harness.close();
  }
}

/**
 * Runs three devices through random histories on a CloudHarness (see describeCloudStoreContract.js).
 * The environment variable SYNC_HISTORY_COUNT overrides `runCount`.
 */
export function describeSyncConvergence(name, createHarness, { runCount }) {
  const numRuns = Number(process.env.SYNC_HISTORY_COUNT ?? runCount);
  const historyArbitrary = fc.array(stepArbitrary, { maxLength: MAX_STEP_COUNT, size: 'max' });

  describe(`sync convergence: ${name}`, () => {
    test(
      `gives every device the latest write of each field, in ${numRuns} random histories`,
      () =>
        fc.assert(
          fc.asyncProperty(historyArbitrary, (steps) => checkHistory(createHarness, steps)),
          { seed: SEED, numRuns },
        ),
      numRuns * TIMEOUT_PER_HISTORY_MS,
    );
  });
}
