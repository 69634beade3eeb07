import { OWNER_NAME } from './openPreviewCloud';
import { createError } from '../../app/utils/errors/createError';
import { applyChanges } from '../../app/utils/records/applyChanges';
import { isDeleted, OWN_ZONE_ID } from '../../app/utils/records/recordTypes';

const SLOW_RESPONSE_MS = 1200;

function delayCalls(cloudStore, methods) {
  const stops = methods.map((method) =>
    cloudStore.intercept(method, async (request, send) => {
      await new Promise((resolve) => setTimeout(resolve, SLOW_RESPONSE_MS));
      return send();
    }),
  );
  return () => stops.forEach((stop) => stop());
}

function switchAccount({ cloudStore, userName }, nextUserName) {
  cloudStore.signIn(nextUserName);
  return () => cloudStore.signIn(userName);
}

// Each function puts the cloud in a state, and may return the function that ends it.
const SETUPS_BY_STATE = {
  available: () => {},
  slow: ({ cloudStore }) => delayCalls(cloudStore, ['read', 'write', 'listParticipants']),
  signedOut: (context) => switchAccount(context, null),
  otherAccount: (context) => switchAccount(context, 'Eva'),
  full: ({ cloudStore }) => cloudStore.failCalls('write', 'STORAGE_FULL'),
  unavailable: ({ cloudStore }) => cloudStore.failCalls('listZones', 'CLOUD_UNAVAILABLE'),
  erased: ({ cloud, userName }) => cloud.eraseZone(userName, 'deletedByUser'),
  unconfirmed: ({ cloudStore }) =>
    cloudStore.intercept('read', async ({ zoneId }, send) => {
      if (zoneId === OWN_ZONE_ID) return send();
      throw createError('ACCESS_UNCONFIRMED', `The files of zone ${zoneId} are not picked`);
    }),
};

export const CLOUD_STATES = Object.keys(SETUPS_BY_STATE);

/** Returns the function that ends the state. */
export function applyCloudState(state, context) {
  return SETUPS_BY_STATE[state](context) ?? (() => {});
}

function updateParticipants(cloud, changes) {
  for (const { id: userName, role, status } of cloud.getZone(OWNER_NAME).state.participants) {
    cloud.putParticipant(OWNER_NAME, { userName, role, status, ...changes });
  }
}

function deleteFirstBin(cloud) {
  const zone = cloud.getZone(OWNER_NAME);
  const bin = zone.listRecords().find((record) => record.type === 'bin' && !isDeleted(record));
  if (!bin) return;
  zone.putRecord(applyChanges(bin, { deletedAt: Date.now() }, Date.now()));
  cloud.emitChange();
}

function removeParticipants(cloud) {
  const { participants } = cloud.getZone(OWNER_NAME).state;
  participants.forEach(({ id }) => cloud.removeParticipant(OWNER_NAME, id));
}

/** What someone else in Ana's household does. Edit while offline first, to see the conflicts. */
export const REMOTE_EVENTS = {
  acceptInvitations: (cloud) => updateParticipants(cloud, { status: 'accepted' }),
  deleteFirstBin,
  makeViewer: (cloud) => updateParticipants(cloud, { role: 'viewer' }),
  revokeAccess: removeParticipants,
};
