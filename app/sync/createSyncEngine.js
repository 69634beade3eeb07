import { adoptAccount, removeSharedZone } from './commands/zoneCommands';
import { createPhotoSync } from './createPhotoSync';
import { createRetryingTask } from './createRetryingTask';
import { createSyncStatusStore } from './createSyncStatusStore';
import { listUnsentRecords } from './listUnsentRecords';
import { getAccountId, openAccount } from './openAccount';
import { subscribeToTriggers } from './subscribeToTriggers';
import { ACCOUNT_ID_KEY, isAccessEnding } from './syncMetadata';
import { recreateOwnZone } from './syncZone';
import { syncZones } from './syncZones';
import { createSerialQueue } from '../utils/async/createSerialQueue';
import { createError } from '../utils/errors/createError';

/** Only the user can end these, so they are neither logged nor retried on a timer. */
const USER_ACTION_CODES = [
  'SIGNED_OUT',
  'ACCOUNT_CHANGED',
  'ZONE_DELETED_BY_USER',
  'ACCESS_UNCONFIRMED',
];

/** These are over once there is an account and a network. Any other shows until a sync succeeds. */
const CONNECTION_ERROR_CODES = ['SIGNED_OUT', 'ACCOUNT_CHANGED', 'OFFLINE'];

const clearConnectionError = (error) =>
  CONNECTION_ERROR_CODES.includes(error?.code) ? null : error;

/**
 * Keeps the inventory `store` and the `cloudStore` equal; docs/sync.md describes how. Until `start`
 * it sets no timer and syncs only when asked.
 */
export function createSyncEngine(services) {
  const { store, cloudStore, photoStore, network, logger } = services;
  const statusStore = createSyncStatusStore({ store, network });
  const photoSync = createPhotoSync({
    store,
    photoStore,
    onUploadCountChange: (photoUploadCount) => statusStore.update({ photoUploadCount }),
  });
  const uploadedIds = new Set();
  let lifecycle = 'created';
  let reachableZoneIds = [];

  const openCloudStore = () =>
    openAccount({ store, cloudStore, isStopped: () => lifecycle === 'stopped' });
  const canRun = () => lifecycle !== 'stopped' && store.getSnapshot().status === 'ready';
  const canRetry = () => lifecycle === 'started' && network.isOnline();

  /** Keeps the user's decisions about zones and accounts from interleaving with a row sync. */
  const runExclusively = createSerialQueue();

  /** Logs a failure and returns it, or returns null when it is not one to retry. */
  function reportFailure(error) {
    if (!error || !canRun() || USER_ACTION_CODES.includes(error.code)) return null;
    if (error.code !== 'OFFLINE') logger.warn('Sync failed', error);
    return error;
  }

  /** Resolves to the errors of the zones that failed. */
  async function syncRecords() {
    const boundCloudStore = await openCloudStore();
    if (!network.isOnline()) throw createError('OFFLINE', 'The device has no network');
    const { recordError, photoError } = statusStore.getActivity();
    statusStore.update({
      hasAccount: true,
      recordError: clearConnectionError(recordError),
      photoError: clearConnectionError(photoError),
    });

    const onProgress = (progress) => statusStore.update({ progress, recordError: null });
    const context = {
      store,
      cloudStore: boundCloudStore,
      photoStore,
      logger,
      uploadedIds,
      onProgress,
    };
    const results = await syncZones(context);

    const listZoneIds = (isMatch) => results.filter(isMatch).map(({ zoneId }) => zoneId);
    reachableZoneIds = listZoneIds(({ error }) => !error || error.code === 'STORAGE_FULL');
    statusStore.update({
      unconfirmedZoneIds: listZoneIds(({ error }) => error?.code === 'ACCESS_UNCONFIRMED'),
    });
    return results.flatMap(({ zoneId, error }) => (error ? Object.assign(error, { zoneId }) : []));
  }

  async function attemptRecordSync() {
    if (!canRun()) return null;
    const errors = await runExclusively(syncRecords).catch((error) => {
      reachableZoneIds = [];
      return [error];
    });
    const [recordError = null] = errors;
    statusStore.update({ recordError, hasSynced: !recordError, progress: null });
    photoTask.run();
    return errors.map(reportFailure).find(Boolean) ?? null;
  }

  async function attemptPhotoSync() {
    if (!canRun()) return null;
    let photoError = null;
    try {
      await photoSync.removeErasedFiles();
      if (reachableZoneIds.length > 0 && network.isOnline()) {
        await photoSync.transferPhotos(await openCloudStore(), reachableZoneIds);
      }
    } catch (error) {
      photoError = error;
    }
    statusStore.update({ photoError, photoUploadCount: 0 });
    return reportFailure(photoError);
  }

  const recordTask = createRetryingTask({ attempt: attemptRecordSync, canRetry });
  const photoTask = createRetryingTask({ attempt: attemptPhotoSync, canRetry });

  function handleCommit({ hasChangedFields }) {
    statusStore.update();
    // With a cloud, photos follow the row sync. Without one, erased files must still be removed.
    if (hasChangedFields && reachableZoneIds.length === 0) photoTask.run();
  }

  function runSync() {
    statusStore.update();
    return recordTask.run();
  }

  /** Rejects when `decide` does, and otherwise resolves after the sync that follows it. */
  async function applyDecision(decide) {
    await runExclusively(decide);
    await runSync();
  }

  return {
    getStatus: statusStore.getStatus,
    subscribe: statusStore.subscribe,

    /** Syncs on every trigger. Returns the function that stops the engine. */
    start() {
      lifecycle = 'started';
      const canPoll = () => statusStore.getStatus().errorCode === null;
      const unsubscribe = subscribeToTriggers(services, {
        runSync,
        canPoll,
        onCommit: handleCommit,
      });
      return () => {
        lifecycle = 'stopped';
        unsubscribe();
        recordTask.cancelRetry();
        photoTask.cancelRetry();
      };
    },

    /** Resolves once the rows are synced; photos follow. A failure becomes the status. */
    syncNow: runSync,
    syncPhotos: photoTask.run,

    /** Asks for the file of a Photo that a screen shows and the device lacks. */
    requestPhoto(photo) {
      if (photoSync.requestPhoto(photo) && reachableZoneIds.length > 0) photoTask.run();
    },

    /** Counts what the cloud lacks of one zone or, without `zoneId`, of every zone. */
    countUnsentChanges(zoneId) {
      const { reader } = store;
      const zoneIds = zoneId ? [zoneId] : reader.listZones().map(({ id }) => id);
      return zoneIds.flatMap((id) => listUnsentRecords({ reader, photoStore }, id)).length;
    },

    /** Ends 'accountChanged': the device's records merge into the new account, or are removed. */
    acceptAccount: ({ shouldKeepRecords }) =>
      applyDecision(async () => {
        const accountId = await getAccountId(cloudStore);
        if (accountId === store.reader.getMetadata(ACCOUNT_ID_KEY)) return;
        await store.run(adoptAccount, { accountId, shouldKeepRecords });
      }),

    /** Ends 'zoneDeleted'. */
    uploadOwnZone: () =>
      applyDecision(async () => recreateOwnZone({ store, cloudStore: await openCloudStore() })),

    leaveZone: (zoneId) =>
      applyDecision(async () => {
        if (!isAccessEnding(store.reader, zoneId)) {
          await (await openCloudStore()).leaveZone({ zoneId });
        }
        await store.run(removeSharedZone, { zoneId });
      }),
  };
}
