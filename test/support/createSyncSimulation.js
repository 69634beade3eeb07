import { createSequentialIds } from './createSequentialIds';
import { openSyncDevice, syncDevices } from './openSyncDevice';
import { runRandomCommand } from './randomCommands';
import { seedInventory } from './seedInventory';
import { mergeCloudRecords } from '../../app/sync/commands/recordCommands';
import { OWN_ZONE_ID } from '../../app/utils/records/recordTypes';

const START_TIME = Date.UTC(2027, 0, 1);
const HOUR_MS = 60 * 60 * 1000;
const DEVICE_SETTINGS = [
  { userName: 'Ana', clockOffsetMs: 0 },
  { userName: 'Ana', clockOffsetMs: HOUR_MS },
  { userName: 'Ben', clockOffsetMs: -HOUR_MS },
];
const LOCATIONS = {
  Garage: { Top: [{ items: ['Hammer', 'Saw'] }], Floor: [{ items: ['Tent'] }] },
};

export const DEVICE_COUNT = DEVICE_SETTINGS.length;

/** Lets a step run `hooks.beforeWrite` and `hooks.afterWrite` once, inside the engine's sync. */
function addWriteHooks(cloudStore, hooks) {
  async function runHook(name) {
    const hook = hooks[name];
    hooks[name] = null;
    await hook?.();
  }
  async function write(request) {
    await runHook('beforeWrite');
    const results = await cloudStore.write(request);
    await runHook('afterWrite');
    return results;
  }
  return { ...cloudStore, write };
}

/** Adds to `acceptedWrites` the fields that sync writes itself when it reverts a stale purge. */
function logRevertedPurges(store, acceptedWrites) {
  const { reader, run } = store;
  store.run = async (command, input) => {
    if (command !== mergeCloudRecords) return run(command, input);
    const getLocal = ({ id }) => reader.getRecord(input.zoneId, id);
    const purges = input.records.filter((row) => row.fields.purgedAt != null && getLocal(row));
    const previousRecords = purges.map(getLocal);
    await run(command, input);

    purges.forEach((remote, index) => {
      const { id, fields, timestamps } = getLocal(remote);
      for (const [name, timestamp] of Object.entries(timestamps)) {
        const previousTimestamp = Math.max(
          remote.timestamps[name] ?? 0,
          previousRecords[index].timestamps[name] ?? 0,
        );
        if (timestamp <= previousTimestamp) continue;
        acceptedWrites.push({ id, name, value: fields[name], timestamp, previousTimestamp });
      }
    });
  };
}

/**
 * Two devices of the owner and one of an editor on `harness`, synced, with clocks an hour apart.
 * Time and ids are counters, so that a history replays exactly.
 */
export async function createSyncSimulation(harness) {
  const devices = [];
  const acceptedWrites = [];
  let time = START_TIME;
  const createId = createSequentialIds();

  for (const { userName, clockOffsetMs } of DEVICE_SETTINGS) {
    const harnessDevice = await harness.createDevice(userName);
    const hooks = {};
    const device = await openSyncDevice({
      ...harnessDevice,
      harnessDevice,
      hooks,
      createId,
      cloudStore: addWriteHooks(harnessDevice.cloudStore, hooks),
      clock: { getTime: () => time + clockOffsetMs },
      zoneId: OWN_ZONE_ID,
    });
    logRevertedPurges(device.store, acceptedWrites);
    devices.push(device);
  }
  const [owner, , editor] = devices;
  await owner.store.run(seedInventory, { locations: LOCATIONS });
  await syncDevices(owner);
  editor.zoneId = await harness.acceptInvitation({
    ownerDevice: owner.harnessDevice,
    memberDevice: editor.harnessDevice,
    role: 'editor',
  });
  await syncDevices(...devices);

  async function runCommand(index, command) {
    acceptedWrites.push(...(await runRandomCommand(devices[index], command)));
  }

  async function restartDevice(index) {
    devices[index] = await openSyncDevice(devices[index]);
    logRevertedPurges(devices[index].store, acceptedWrites);
  }

  async function syncWithHook(index, hookName, hook) {
    const device = devices[index];
    device.hooks[hookName] = hook;
    await syncDevices(device);
    device.hooks[hookName] = null;
  }

  const stepsByKind = {
    edit: ({ index, command }) => runCommand(index, command),
    sync: ({ index }) => syncDevices(devices[index]),
    disconnect: ({ index }) => devices[index].network.setOnline(false),
    reconnect: ({ index }) => devices[index].network.setOnline(true),
    loseResponse: ({ index }) =>
      syncWithHook(index, 'beforeWrite', () =>
        devices[index].harnessDevice.dropNextWriteResponse(),
      ),
    editDuringUpload: ({ index, command }) =>
      syncWithHook(index, 'afterWrite', () => runCommand(index, command)),
    syncOtherBeforeUpload: ({ index }) =>
      syncWithHook(index, 'beforeWrite', () => syncDevices(devices[(index + 1) % DEVICE_COUNT])),

    // Both later edits follow a timestamp that is ahead of their clocks, so theirs are equal.
    async editAfterFastClock({ command }) {
      const [owner, fastOwner, editor] = devices;
      await runCommand(1, command);
      await syncDevices(fastOwner, owner, editor);
      await runCommand(0, { ...command, text: `${command.text} 1` });
      await runCommand(2, { ...command, text: `${command.text} 2` });
    },

    // The old engine waits for ever for the response, as if its process had been killed.
    async restartDuringUpload({ index }) {
      await new Promise((resolve, reject) => {
        syncWithHook(index, 'afterWrite', () => new Promise(() => resolve())).then(resolve, reject);
      });
      await restartDevice(index);
    },

    // Nothing reaches the disk after the chosen statement, as if the process had been killed there.
    async restartDuringCommit({ index, statementCount }) {
      const { database } = devices[index];
      database.fillDisk({ afterWriteCount: statementCount });
      await syncDevices(devices[index]);
      database.freeDisk();
      await restartDevice(index);
    },
  };

  return {
    devices,
    acceptedWrites,
    async runStep(step) {
      time += step.elapsedMs;
      await stepsByKind[step.kind](step);
    },
    /** Each device uploads in the first two rounds, of which one may lose its response. */
    async settle() {
      devices.forEach(({ network }) => network.setOnline(true));
      await syncDevices(...devices, ...devices, ...devices);
    },
    close: () => devices.forEach(({ database }) => database.close()),
  };
}
