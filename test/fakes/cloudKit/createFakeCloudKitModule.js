import mapValues from 'lodash/mapValues';

import { createCloudKitError } from './createCloudKitError';
import { toFailedResult } from './createFakeRecordZone';
import { createFakeShareFunctions } from './createFakeShareFunctions';
import { ZONE_NAME } from '../../../app/sync/cloudKit/zones';
import { createEmitter } from '../../../app/utils/events/createEmitter';

function createRecordFunctions({ container, device }) {
  const requireZone = (zone) => container.requireZone(device.userName, zone);

  /** A refusal by permission or quota arrives as each record's result. */
  function modifyZone(zone, { recordNames, needsStorage }, modify) {
    const account = requireZone(zone);
    const failAll = (code) => recordNames.map((name) => toFailedResult(name, code));
    if (container.findParticipant(account, device.userName)?.canWrite === false) {
      return failAll('permissionFailure');
    }
    if (needsStorage && account.isStorageFull) return failAll('quotaExceeded');
    const results = modify(account.zone);
    if (results.some(({ error }) => !error)) container.sendPush(account, device);
    return results;
  }

  function copyAssetFile(result) {
    if (!result.fileUri) return result;
    const fileUri = `file:///caches/${result.recordName}.jpg`;
    device.assetFileUris.add(fileUri);
    return { ...result, fileUri };
  }

  return {
    fetchZoneChanges: (zone, token, keys) => requireZone(zone).zone.fetchChanges(token, keys),
    fetchRecords: (zone, names, keys) =>
      requireZone(zone).zone.fetchRecords(names, keys).map(copyAssetFile),
    deleteRecords: (zone, recordNames) =>
      modifyZone(zone, { recordNames }, (recordZone) => recordZone.deleteRecords(recordNames)),
    saveRecords(zone, records) {
      const request = {
        recordNames: records.map(({ recordName }) => recordName),
        needsStorage: true,
      };
      const results = modifyZone(zone, request, (recordZone) => recordZone.saveRecords(records));
      if (!device.shouldDropSaveResponse) return results;
      device.shouldDropSaveResponse = false;
      throw createCloudKitError('networkFailure');
    },
  };
}

/**
 * Returns `cloudKit`, which has the exports of modules/cloud-kit for one device of `container`, and
 * `device`, through which a test plays the user and the system.
 */
export function createFakeCloudKitModule({ container, network, userName }) {
  const accountChanges = createEmitter();
  const cloudChanges = createEmitter();
  const invitationIds = new Set();

  const device = {
    userName,
    accountStatus: 'available',
    /** Whom the user picks in the share sheet; null dismisses it. */
    inviteeName: null,
    shouldDropSaveResponse: false,
    assetFileUris: new Set(),
    /** Assigns `userName` or `accountStatus`, and posts CKAccountChanged. */
    changeAccount(changes) {
      Object.assign(device, changes);
      accountChanges.emit();
    },
    openInvitation(ownerName) {
      invitationIds.add(ownerName);
      cloudChanges.emit();
    },
  };

  container.onPush(({ userNames, sender }) => {
    const isRecipient = sender !== device && userNames.includes(device.userName);
    if (isRecipient && network.isOnline()) cloudChanges.emit();
  });

  function requireAccount() {
    if (device.accountStatus === 'available') return;
    const isTemporary = device.accountStatus === 'temporarilyUnavailable';
    throw createCloudKitError(isTemporary ? 'accountTemporarilyUnavailable' : 'notAuthenticated');
  }

  const serverFunctions = {
    ...createRecordFunctions({ container, device }),
    ...createFakeShareFunctions({ container, device }),
    saveZone: () => container.saveZone(device.userName),
    deleteZone: () => container.deleteZone(device.userName),
    listSharedZones: () =>
      container
        .listOwnerNames(device.userName)
        .map((name) => ({ zoneName: ZONE_NAME, ownerRecordName: name })),
    saveSubscription(isShared) {
      container.getAccount(device.userName).subscriptions.add(isShared ? 'shared' : 'private');
    },
  };

  const toRequest =
    (serverFunction) =>
    async (...parameters) => {
      requireAccount();
      if (!network.isOnline()) throw createCloudKitError('networkUnavailable');
      return serverFunction(...parameters);
    };

  const cloudKit = {
    ...mapValues(serverFunctions, toRequest),
    getAccountStatus: async () => device.accountStatus,
    async getUserRecordName() {
      requireAccount();
      return device.userName;
    },
    removeAssetFile: async (fileUri) => void device.assetFileUris.delete(fileUri),
    listInvitationIds: async () => Array.from(invitationIds),
    removeInvitation: async (invitationId) => void invitationIds.delete(invitationId),
    addAccountChangeListener: (listener) => ({ remove: accountChanges.subscribe(listener) }),
    addCloudChangeListener: (listener) => ({ remove: cloudChanges.subscribe(listener) }),
  };

  return { cloudKit, device };
}
