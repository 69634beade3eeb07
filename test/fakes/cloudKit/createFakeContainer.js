import { createCloudKitError } from './createCloudKitError';
import { createFakeRecordZone } from './createFakeRecordZone';
import { createEmitter } from '../../../app/utils/events/createEmitter';

/**
 * The server side of one CKContainer, in which each user has at most one zone. A user's record
 * name is their user name. An account is `{ zone, share, absence, isStorageFull, subscriptions }`,
 * where `absence` is the error of a request for its missing zone.
 */
export function createFakeContainer() {
  const accountsByUserName = new Map();
  const pushes = createEmitter();
  let serverTime = 1800000000000;

  function getAccount(userName) {
    if (!accountsByUserName.has(userName)) {
      accountsByUserName.set(userName, {
        userName,
        zone: null,
        share: null,
        absence: { code: 'zoneNotFound' },
        isStorageFull: false,
        subscriptions: new Set(),
      });
    }
    return accountsByUserName.get(userName);
  }

  const findParticipant = (account, userName) =>
    account.share?.participants.find((participant) => participant.userName === userName);
  const isMember = (account, userName) =>
    findParticipant(account, userName)?.acceptanceStatus === 'accepted';

  /** Returns the owner's account. In the shared database, a zone without access does not exist. */
  function requireZone(userName, { ownerRecordName }) {
    const account = getAccount(ownerRecordName ?? userName);
    if (ownerRecordName && !isMember(account, userName)) throw createCloudKitError('zoneNotFound');
    if (!account.zone) throw createCloudKitError(account.absence.code, account.absence);
    return account;
  }

  function removeZone(userName, absence) {
    Object.assign(getAccount(userName), { zone: null, share: null, absence });
  }

  /** Pushes to the subscribed devices of the owner and the participants, except `sender`. */
  function sendPush(account, sender) {
    const memberNames = account.share?.participants.map(({ userName }) => userName) ?? [];
    const userNames = memberNames.filter((name) => getAccount(name).subscriptions.has('shared'));
    if (account.subscriptions.has('private')) userNames.push(account.userName);
    pushes.emit({ userNames, sender });
  }

  return {
    getAccount,
    findParticipant,
    requireZone,
    sendPush,
    onPush: pushes.subscribe,
    listOwnerNames: (userName) =>
      Array.from(accountsByUserName.keys()).filter((name) => isMember(getAccount(name), userName)),

    /** A zone whose keys were reset stays unreadable until it is deleted. */
    saveZone(userName) {
      const account = getAccount(userName);
      if (account.absence.isEncryptedDataReset) return;
      account.zone ??= createFakeRecordZone({ getServerTime: () => (serverTime += 1) });
    },
    deleteZone: (userName) => removeZone(userName, { code: 'zoneNotFound' }),
    /** The user deletes the app's data in the iCloud storage settings. */
    purgeZone: (userName) => removeZone(userName, { code: 'userDeletedZone' }),
    resetEncryptedData: (userName) =>
      removeZone(userName, { code: 'zoneNotFound', isEncryptedDataReset: true }),
  };
}
