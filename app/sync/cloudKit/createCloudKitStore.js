import { createPhotoTransfer } from './createPhotoTransfer';
import { createRowStore } from './createRowStore';
import { createZoneSharing } from './createZoneSharing';
import { toCloudStoreError } from './errors';
import { OWN_ZONE } from './zones';
import { createError } from '../../utils/errors/createError';
import { createEmitter } from '../../utils/events/createEmitter';
import { OWN_ZONE_ID, ZONE_RECORD_ID } from '../../utils/records/recordTypes';

/** CloudKit's limit on the records of one request. */
const MAX_BATCH_SIZE = 400;

/** Converts the CloudKitError of `operation` to the codes of sync/cloudStore.js. */
function withErrorCodes(operation) {
  return async (request) => {
    try {
      return await operation(request);
    } catch (error) {
      throw toCloudStoreError(error, request?.zoneId ?? OWN_ZONE_ID);
    }
  };
}

/**
 * @param {object} dependencies `cloudKit` has the exports of modules/cloud-kit.
 * @returns {CloudStore}
 */
export function createCloudKitStore({ cloudKit, logger, photoStore }) {
  const rows = createRowStore({ cloudKit });
  const photos = createPhotoTransfer({ cloudKit, logger, photoStore });
  const sharing = createZoneSharing({ cloudKit, createOwnZone, logger });
  const changes = createEmitter();
  let isSubscribed = false;

  cloudKit.addCloudChangeListener(() => changes.emit());
  cloudKit.addAccountChangeListener(() => {
    isSubscribed = false;
    changes.emit();
  });

  async function getAccount() {
    const status = await cloudKit.getAccountStatus();
    if (status === 'couldNotDetermine') throw createError(status, 'accountStatus is unknown');
    if (status !== 'available') return { status: 'signedOut', accountId: null };
    return { status, accountId: await cloudKit.getUserRecordName() };
  }

  /** Sync works without pushes, so a failure only waits for the next listZones. */
  async function subscribeToChanges() {
    isSubscribed = true;
    try {
      await Promise.all([cloudKit.saveSubscription(false), cloudKit.saveSubscription(true)]);
    } catch (error) {
      isSubscribed = false;
      logger.warn('Saving the CloudKit subscriptions failed', error);
    }
  }

  async function listZones() {
    await sharing.acceptInvitations();
    const sharedZones = await sharing.listSharedZones();
    if (!isSubscribed) await subscribeToChanges();
    return [{ id: OWN_ZONE_ID, role: 'owner', ownerName: null }, ...sharedZones];
  }

  /** A zone whose keys the user reset still exists, unreadable, and has to be deleted first. */
  async function createOwnZone() {
    const [{ error }] = await cloudKit
      .fetchRecords(OWN_ZONE, [ZONE_RECORD_ID], [])
      .catch((requestError) => [{ error: requestError }]);
    if (error?.isEncryptedDataReset) await cloudKit.deleteZone(OWN_ZONE);
    await cloudKit.saveZone(OWN_ZONE);
  }

  async function share(request) {
    const isSent = await withErrorCodes(sharing.sendInvitation)(request);
    if (!isSent) throw createError('CANCELLED', 'The user dismissed the share sheet');
    return { inviteUrl: null };
  }

  return {
    provider: 'icloud',
    maxBatchSize: MAX_BATCH_SIZE,
    photoDownloadMode: 'eager',
    connection: null,
    onChange: changes.subscribe,
    getAccount: withErrorCodes(getAccount),
    listZones: withErrorCodes(listZones),
    createOwnZone: withErrorCodes(createOwnZone),
    read: withErrorCodes(rows.read),
    write: withErrorCodes(rows.write),
    uploadPhotos: withErrorCodes(photos.uploadPhotos),
    downloadPhotos: withErrorCodes(photos.downloadPhotos),
    deletePhotos: withErrorCodes(photos.deletePhotos),
    share,
    listParticipants: withErrorCodes(sharing.listParticipants),
    setParticipantRole: withErrorCodes(sharing.setParticipantRole),
    removeParticipant: withErrorCodes(sharing.removeParticipant),
    leaveZone: withErrorCodes(sharing.leaveZone),
  };
}
