import { adoptAccount } from './commands/zoneCommands';
import { ACCOUNT_ID_KEY, hasUserRecords } from './syncMetadata';
import { createError } from '../utils/errors/createError';

const BOUND_METHOD_NAMES = [
  'listZones',
  'createOwnZone',
  'read',
  'write',
  'uploadPhotos',
  'downloadPhotos',
  'deletePhotos',
  'leaveZone',
];

/** Rejects with SIGNED_OUT when there is no account. */
export async function getAccountId(cloudStore) {
  const { status, accountId } = await cloudStore.getAccount();
  if (status !== 'available') throw createError('SIGNED_OUT', `Account status is ${status}`);
  return accountId;
}

function requireSameAccount(accountId, expectedAccountId) {
  if (accountId === expectedAccountId) return;
  throw createError('ACCOUNT_CHANGED', "The signed-in accountId differs from the device's");
}

/**
 * Resolves to a CloudStore for the account that the device's records belong to, or rejects with
 * SIGNED_OUT or ACCOUNT_CHANGED. The user can switch accounts at any moment, so its calls check the
 * account both before they send and before they return.
 */
export async function openAccount({ store, cloudStore, isStopped }) {
  const accountId = await getAccountId(cloudStore);
  await store.run((transaction) => {
    const { reader } = transaction;
    const storedAccountId = reader.getMetadata(ACCOUNT_ID_KEY);
    if (storedAccountId === accountId) return;
    const isFirstAccount = storedAccountId === null;
    if (!isFirstAccount && reader.listZones().some(({ id }) => hasUserRecords(reader, id))) {
      requireSameAccount(accountId, storedAccountId);
    }
    adoptAccount(transaction, { accountId, shouldKeepRecords: isFirstAccount });
  });

  async function verifyAccount() {
    requireSameAccount(await getAccountId(cloudStore), accountId);
    if (isStopped()) throw createError('SYNC_STOPPED', 'The engine was stopped during a sync');
  }

  const bindMethod = (name) => async (request) => {
    await verifyAccount();
    try {
      return await cloudStore[name](request);
    } finally {
      await verifyAccount();
    }
  };

  const { provider, maxBatchSize, photoDownloadMode } = cloudStore;
  const methods = Object.fromEntries(BOUND_METHOD_NAMES.map((name) => [name, bindMethod(name)]));
  return { provider, maxBatchSize, photoDownloadMode, ...methods };
}
