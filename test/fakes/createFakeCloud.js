import { createFakeCloudZone, createZoneState } from './createFakeCloudZone';
import { createEmitter } from '../../app/utils/events/createEmitter';

const SHARED_ZONE_PREFIX = 'sharedBy';

const getSharedZoneId = (ownerName) => `${SHARED_ZONE_PREFIX}${ownerName}`;
export const getZoneOwnerName = (zoneId) => zoneId.slice(SHARED_ZONE_PREFIX.length);

/**
 * An in-memory cloud with one zone per user, shared by any number of createFakeCloudStore devices.
 * Its functions are what happens outside the app: in the system's settings, or on the server.
 *
 * @param {object} [statesByOwnerName] The `statesByOwnerName` of an earlier cloud, to resume it.
 */
export function createFakeCloud(statesByOwnerName = {}) {
  const changes = createEmitter();

  function getZone(ownerName) {
    statesByOwnerName[ownerName] ??= createZoneState({ status: 'missing' });
    return createFakeCloudZone(statesByOwnerName[ownerName]);
  }

  function removeParticipant(ownerName, userName) {
    const { state } = getZone(ownerName);
    state.participants = state.participants.filter(({ id }) => id !== userName);
    changes.emit();
  }

  return {
    statesByOwnerName,
    getZone,
    removeParticipant,
    /** `listener` receives the CloudStore that made the change, if one did. */
    onChange: changes.subscribe,
    emitChange: changes.emit,

    listSharedZones(userName) {
      return Object.keys(statesByOwnerName).flatMap((ownerName) => {
        const participant = getZone(ownerName).findParticipant(userName);
        if (participant?.status !== 'accepted') return [];
        return [{ id: getSharedZoneId(ownerName), role: participant.role, ownerName }];
      });
    },

    /** Adds or updates a member of the owner's zone, and returns the member's id for that zone. */
    putParticipant(ownerName, { userName, role, status = 'accepted' }) {
      const zone = getZone(ownerName);
      const participant = zone.findParticipant(userName);
      if (participant) Object.assign(participant, { role, status });
      else zone.state.participants.push({ id: userName, name: userName, role, status });
      zone.state.status = 'available';
      changes.emit();
      return getSharedZoneId(ownerName);
    },

    /** `status` is 'missing' for a loss on the server, or 'deletedByUser'. */
    eraseZone(ownerName, status = 'missing') {
      const generation = getZone(ownerName).state.generation + 1;
      statesByOwnerName[ownerName] = createZoneState({ status, generation });
      changes.emit();
    },
  };
}
