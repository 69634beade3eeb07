import once from 'lodash/once';

import { createDriveSession } from './createDriveSession';
import { createDriveApi } from './driveApi';
import { createDriveHttp } from './driveHttp';
import { loadDriveState } from './driveState';
import { findInviteFileIds } from './inviteLinks';
import { createError } from '../../utils/errors/createError';
import { createEmitter } from '../../utils/events/createEmitter';

/** Each write uploads the whole file, so a first sync should be one write. */
const MAX_BATCH_SIZE = 20000;

/**
 * Google's consent screen, tokens and Picker. Failures have the code CANCELLED, OFFLINE or
 * AUTHORIZATION_FAILED. `accountName` is a Google address.
 *
 * @typedef {object} DriveAuthorizer
 * @property {() => Promise<string>} requestToken Lets the user choose an account and consent.
 * @property {(accountName: string) => Promise<string|null>} getToken Shows nothing. Null when the
 *   user must consent again, or the account has left the phone.
 * @property {(token: string) => Promise<void>} clearToken Drops an expired token from the cache.
 * @property {(request: {accountName: string, fileIds: string[]}) => Promise<void>} pickFiles
 * @property {() => Promise<string>} getInstallationId Is not restored from a backup.
 */

async function requestAccount(services) {
  const { authorizer, baseUrl } = services;
  const sendRequest = createDriveHttp(services, authorizer.requestToken);
  const { permissionId, emailAddress } = await createDriveApi({ baseUrl, sendRequest }).getUser();
  return { id: permissionId, emailAddress };
}

/**
 * Returns the CloudStore (see ../cloudStore.js) over Google Drive. `services` holds `fetch`, the
 * API's `baseUrl`, a DriveAuthorizer as `authorizer`, and the app's `createId`, `keyValueStore`,
 * `logger`, `network` and `photoStore`.
 */
export function createDriveStore(services) {
  const { authorizer, keyValueStore } = services;
  const changes = createEmitter();
  let session = null;

  const loadState = once(async () =>
    loadDriveState({ keyValueStore, installationId: await authorizer.getInstallationId() }),
  );
  const getConnectedAccount = async () => (await loadState()).getAccount();

  async function setAccount(account) {
    const state = await loadState();
    session?.close();
    session = null;
    await state.setAccount(account);
  }

  async function disconnect() {
    await setAccount(null);
    changes.emit();
  }

  async function getSession() {
    const state = await loadState();
    const account = state.getAccount();
    if (!account) throw createError('SIGNED_OUT', 'Drive is not connected');
    const accountState = state.selectAccountState(account.id);
    session ??= createDriveSession({ account, accountState, onSignedOut: disconnect, services });
    return session;
  }

  async function connect() {
    await setAccount(await requestAccount(services));
    try {
      await (await getSession()).pickUngrantedOwnFiles();
    } finally {
      changes.emit();
    }
  }

  async function joinZone(inviteUrl) {
    const fileIds = findInviteFileIds(inviteUrl);
    if (!fileIds) throw createError('INVITE_INVALID', 'inviteUrl holds no list of file ids');
    if (!(await getConnectedAccount())) await connect();
    await (await getSession()).joinFiles(fileIds);
    changes.emit();
  }

  async function confirmZoneAccess(request) {
    await (await getSession()).confirmZoneAccess(request);
    changes.emit();
  }

  return {
    provider: 'drive',
    maxBatchSize: MAX_BATCH_SIZE,
    photoDownloadMode: 'onDemand',
    // Drive pushes changes only to a server, so the engine's poll finds remote ones.
    onChange: changes.subscribe,
    async getAccount() {
      const account = await getConnectedAccount();
      return { status: account ? 'available' : 'signedOut', accountId: account?.id ?? null };
    },
    listZones: async () => (await getSession()).listZones(),
    createOwnZone: async () => (await getSession()).createOwnZone(),
    read: async (request) => (await getSession()).read(request),
    write: async (request) => (await getSession()).write(request),
    uploadPhotos: async (request) => (await getSession()).uploadPhotos(request),
    downloadPhotos: async (request) => (await getSession()).downloadPhotos(request),
    deletePhotos: async (request) => (await getSession()).deletePhotos(request),
    share: async (request) => (await getSession()).share(request),
    listParticipants: async () => (await getSession()).listParticipants(),
    setParticipantRole: async (request) => (await getSession()).setParticipantRole(request),
    removeParticipant: async (request) => (await getSession()).removeParticipant(request),
    leaveZone: async (request) => (await getSession()).leaveZone(request),
    connection: {
      connect,
      disconnect,
      joinZone,
      confirmZoneAccess,
      getEmailAddress: async () => (await getConnectedAccount())?.emailAddress ?? null,
    },
  };
}
