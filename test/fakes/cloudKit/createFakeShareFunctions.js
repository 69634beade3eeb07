import { createCloudKitError } from './createCloudKitError';

/** The sharing functions of the fake native module. `device` is from createFakeCloudKitModule. */
export function createFakeShareFunctions({ container, device }) {
  function requireShare(zone) {
    const account = container.requireZone(device.userName, zone);
    if (!account.share) throw createCloudKitError('unknownItem');
    return account;
  }

  /** The share is a record of its zone, so each change of it appears among the zone's changes. */
  function publishShare(account) {
    account.zone.putRecord({ recordName: 'cloudkit.zoneshare', recordType: 'cloudkit.share' });
    container.sendPush(account, device);
  }

  function updateParticipant(account, participant, changes) {
    if (!participant) throw createCloudKitError('unknownItem');
    Object.assign(participant, changes);
    publishShare(account);
  }

  function updateParticipantById(zone, participantId, changes) {
    const account = requireShare(zone);
    const participant = account.share.participants.find(({ id }) => id === participantId);
    updateParticipant(account, participant, changes);
  }

  function toParticipant({ id, userName, canWrite, acceptanceStatus }) {
    const name =
      acceptanceStatus === 'pending' ? `${userName.toLowerCase()}@example.com` : userName;
    return { id, name, canWrite, acceptanceStatus };
  }

  return {
    fetchShare(zone) {
      const account = requireShare(zone);
      return {
        ownerName: account.userName,
        canWrite: container.findParticipant(account, device.userName)?.canWrite ?? true,
        participants: account.share.participants.map(toParticipant),
      };
    },
    createShare(zone, title) {
      const account = container.requireZone(device.userName, zone);
      if (account.share) throw createCloudKitError('serverRecordChanged');
      account.share = { title, participants: [] };
      publishShare(account);
    },
    deleteShare(zone) {
      const account = requireShare(zone);
      const participant = container.findParticipant(account, device.userName);
      updateParticipant(account, participant, { acceptanceStatus: 'removed' });
    },
    setParticipantPermission: (zone, id, canWrite) => updateParticipantById(zone, id, { canWrite }),
    removeParticipant: (zone, id) =>
      updateParticipantById(zone, id, { acceptanceStatus: 'removed' }),
    presentShareSheet(zone, canWrite) {
      const account = requireShare(zone);
      const userName = device.inviteeName;
      if (!userName) return false;
      const participant = {
        id: `participant-${userName}`,
        userName,
        canWrite,
        acceptanceStatus: 'pending',
      };
      const others = account.share.participants.filter((other) => other.userName !== userName);
      account.share.participants = [...others, participant];
      publishShare(account);
      return true;
    },
    /** An invitation's id is the name of the zone's owner. */
    acceptInvitation(ownerName) {
      const account = container.getAccount(ownerName);
      const participant = container.findParticipant(account, device.userName);
      if (participant?.acceptanceStatus === 'removed')
        throw createCloudKitError('permissionFailure');
      updateParticipant(account, participant, { acceptanceStatus: 'accepted' });
    },
  };
}
