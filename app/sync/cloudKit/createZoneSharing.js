import { ignoreAbsence, isTemporaryError } from './errors';
import { OWN_ZONE, toCloudKitZone, ZONE_NAME } from './zones';

const toRole = (canWrite) => (canWrite ? 'editor' : 'viewer');

function toParticipant({ id, name = null, canWrite, acceptanceStatus }) {
  const status = acceptanceStatus === 'accepted' ? 'accepted' : 'invited';
  return { id, name, role: toRole(canWrite), status };
}

/** The sharing functions of the CloudKit adapter. They reject with CloudKitErrors. */
export function createZoneSharing({ cloudKit, createOwnZone, logger }) {
  /** Keeps an invitation through a temporary failure. Any other would block every later sync. */
  async function acceptInvitations() {
    for (const invitationId of await cloudKit.listInvitationIds()) {
      try {
        await cloudKit.acceptInvitation(invitationId);
      } catch (error) {
        if (isTemporaryError(error)) throw error;
        logger.warn(`CloudKit refused invitation ${invitationId}`, error);
      }
      await cloudKit.removeInvitation(invitationId);
    }
  }

  /** Resolves to null when the share ended after the zone was listed. */
  async function describeSharedZone(zone) {
    const share = await cloudKit.fetchShare(zone).catch(ignoreAbsence);
    if (!share) return null;
    return {
      id: zone.ownerRecordName,
      role: toRole(share.canWrite),
      ownerName: share.ownerName ?? null,
    };
  }

  async function listSharedZones() {
    const zones = (await cloudKit.listSharedZones()).filter(
      ({ zoneName }) => zoneName === ZONE_NAME,
    );
    return (await Promise.all(zones.map(describeSharedZone))).filter(Boolean);
  }

  /** A zone that the user erased stays erased, so userDeletedZone is rethrown. */
  async function ensureShare(title) {
    try {
      await cloudKit.fetchShare(OWN_ZONE);
    } catch (error) {
      if (error.code === 'zoneNotFound') await createOwnZone();
      else if (error.code !== 'unknownItem') throw error;
      await cloudKit.createShare(OWN_ZONE, title);
    }
  }

  /** Resolves to whether the user sent an invitation. */
  async function sendInvitation({ role, title }) {
    await ensureShare(title);
    return cloudKit.presentShareSheet(OWN_ZONE, role === 'editor');
  }

  async function listParticipants() {
    const share = await cloudKit.fetchShare(OWN_ZONE).catch(ignoreAbsence);
    return (share?.participants ?? [])
      .filter(({ acceptanceStatus }) => acceptanceStatus !== 'removed')
      .map(toParticipant);
  }

  // A participant who has left, or a share that has ended, leaves these three nothing to do.
  async function setParticipantRole({ participantId, role }) {
    await cloudKit
      .setParticipantPermission(OWN_ZONE, participantId, role === 'editor')
      .catch(ignoreAbsence);
  }

  async function removeParticipant({ participantId }) {
    await cloudKit.removeParticipant(OWN_ZONE, participantId).catch(ignoreAbsence);
  }

  async function leaveZone({ zoneId }) {
    await cloudKit.deleteShare(toCloudKitZone(zoneId)).catch(ignoreAbsence);
  }

  return {
    acceptInvitations,
    listSharedZones,
    sendInvitation,
    listParticipants,
    setParticipantRole,
    removeParticipant,
    leaveZone,
  };
}
