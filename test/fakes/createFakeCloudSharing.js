import { getZoneOwnerName } from './createFakeCloud';
import { createError } from '../../app/utils/errors/createError';

/** The sharing calls of createFakeCloudStore. `device` holds its `userName` and `inviteeName`. */
export function createFakeCloudSharing({ cloud, device, provider }) {
  function getParticipant(participantId) {
    const participant = cloud.getZone(device.userName).findParticipant(participantId);
    if (!participant) throw createError('NOT_FOUND', `No participant has id ${participantId}`);
    return participant;
  }

  return {
    share({ role, emailAddress }) {
      const userName = provider === 'drive' ? emailAddress : device.inviteeName;
      if (!userName) throw createError('CANCELLED', 'The invitation has no recipient');
      const zoneId = cloud.putParticipant(device.userName, { userName, role, status: 'invited' });
      return { inviteUrl: provider === 'drive' ? `lidless://join/${zoneId}` : null };
    },
    listParticipants: () =>
      cloud.getZone(device.userName).state.participants.map((participant) => ({
        ...participant,
        status: provider === 'drive' ? null : participant.status,
      })),
    setParticipantRole({ participantId, role }) {
      getParticipant(participantId).role = role;
      cloud.emitChange();
    },
    removeParticipant: ({ participantId }) =>
      cloud.removeParticipant(device.userName, participantId),
    leaveZone: ({ zoneId }) => cloud.removeParticipant(getZoneOwnerName(zoneId), device.userName),
  };
}
