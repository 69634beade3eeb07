import isEqual from 'lodash/isEqual';

import { ENTITLEMENT_KEY } from '../../store/createEntitlementStore';

const STATE_KEY = 'drive';

/**
 * @typedef {{id: string, emailAddress: string}} DriveAccount `id` is Drive's permission id.
 *
 * @typedef {object} AccountState What this device knows of one Google account's files.
 * @property {string|null} ownFileId The inventory file of the own zone.
 * @property {string[]} ownPackIds
 * @property {string[]|null} reservedFileIds The ids of a set that is being created.
 * @property {Object<string, object>} sharedZones CloudZones with their `fileIds`, by zone id.
 * @property {string[]} leftZoneIds
 * @property {Object<string, string>} unreadVersions By zone id; see rowSync.js.
 */
const INITIAL_ACCOUNT_STATE = {
  ownFileId: null,
  ownPackIds: [],
  reservedFileIds: null,
  sharedZones: {},
  leftZoneIds: [],
  unreadVersions: {},
};

/**
 * Loads the adapter's stored state. Android's backup restores it with the database but without the
 * installation id. The new phone then starts disconnected, and without the old phone's purchase.
 */
export async function loadDriveState({ keyValueStore, installationId }) {
  let state = await keyValueStore.read(STATE_KEY);

  async function saveState(changes) {
    const nextState = { ...state, ...changes };
    if (isEqual(nextState, state)) return;
    state = nextState;
    await keyValueStore.write(STATE_KEY, state);
  }

  if (state?.installationId !== installationId) {
    if (state) await keyValueStore.remove(ENTITLEMENT_KEY);
    await saveState({ installationId, account: null, accountStates: state?.accountStates ?? {} });
  }

  function selectAccountState(accountId) {
    const get = () => state.accountStates[accountId] ?? INITIAL_ACCOUNT_STATE;
    const update = (changes) =>
      saveState({
        accountStates: { ...state.accountStates, [accountId]: { ...get(), ...changes } },
      });
    return { get, update };
  }

  return {
    getAccount: () => state.account,
    setAccount: (account) => saveState({ account }),
    selectAccountState,
  };
}
