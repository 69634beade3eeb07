import mapValues from 'lodash/mapValues';

import { createFakeCloud, getZoneOwnerName } from './createFakeCloud';
import { createFakeCloudSharing } from './createFakeCloudSharing';
import { createError } from '../../app/utils/errors/createError';
import { createEmitter } from '../../app/utils/events/createEmitter';
import { OWN_ZONE_ID } from '../../app/utils/records/recordTypes';

const ERROR_CODES_BY_ZONE_STATUS = {
  missing: 'ZONE_MISSING',
  deletedByUser: 'ZONE_DELETED_BY_USER',
};

function createZoneCalls({ cloud, device, photoStore, pageSize, notifyOtherDevices }) {
  function openZone(zoneId) {
    const isOwnZone = zoneId === OWN_ZONE_ID;
    const zone = cloud.getZone(isOwnZone ? device.userName : getZoneOwnerName(zoneId));
    if (!isOwnZone && zone.findParticipant(device.userName)?.status !== 'accepted') {
      throw createError('ACCESS_REVOKED', `${device.userName} is not a member of zone ${zoneId}`);
    }
    const code = ERROR_CODES_BY_ZONE_STATUS[zone.state.status];
    if (code) throw createError(code, `Zone ${zoneId} has status ${zone.state.status}`);
    return zone;
  }

  const isViewer = (zone) => zone.findParticipant(device.userName)?.role === 'viewer';

  async function uploadPhoto(zone, { id, fileRef }) {
    if (isViewer(zone)) return { id, code: 'READ_ONLY' };
    if (!photoStore.getUri(fileRef)) return { id, code: 'PHOTO_MISSING' };
    zone.state.photosById[id] = await photoStore.readBytes(fileRef);
    notifyOtherDevices();
    return { id, code: null };
  }

  async function downloadPhoto(zone, { id, fileRef }) {
    if (!zone.state.photosById[id]) return { id, code: 'PHOTO_MISSING' };
    await photoStore.writeBytes(fileRef, zone.state.photosById[id]);
    return { id, code: null };
  }

  return {
    listZones: () => [
      { id: OWN_ZONE_ID, role: 'owner', ownerName: null },
      ...cloud.listSharedZones(device.userName),
    ],
    createOwnZone() {
      cloud.getZone(device.userName).state.status = 'available';
    },
    read: ({ zoneId, cursor }) => openZone(zoneId).readPage(cursor, pageSize),
    write({ zoneId, records }) {
      const zone = openZone(zoneId);
      if (isViewer(zone)) {
        return records.map(({ id }) => ({ id, status: 'failed', code: 'READ_ONLY' }));
      }
      const results = records.map(zone.writeRecord);
      if (results.some(({ status }) => status === 'saved')) notifyOtherDevices();
      return results;
    },
    uploadPhotos: ({ zoneId, photos }) =>
      Promise.all(photos.map((photo) => uploadPhoto(openZone(zoneId), photo))),
    downloadPhotos: ({ zoneId, photos }) =>
      Promise.all(photos.map((photo) => downloadPhoto(openZone(zoneId), photo))),
    deletePhotos({ zoneId, photos }) {
      const zone = openZone(zoneId);
      if (isViewer(zone)) throw createError('READ_ONLY', `Role viewer in zone ${zoneId}`);
      photos.forEach(({ id }) => delete zone.state.photosById[id]);
    },
  };
}

/** Connecting picks the account that was last signed in, or Ana's. */
function createDriveConnection({ cloud, device, setUserName }) {
  const userName = device.userName ?? 'Ana';
  return {
    getEmailAddress: async () => device.userName && `${device.userName.toLowerCase()}@example.com`,
    connect: async () => setUserName(userName),
    disconnect: async () => setUserName(null),
    confirmZoneAccess: async () => cloud.emitChange(),
    async joinZone(inviteUrl) {
      const ownerName = getZoneOwnerName(inviteUrl.split('/').at(-1));
      const participant = cloud.getZone(ownerName).findParticipant(userName);
      if (!participant) throw createError('ACCESS_UNCONFIRMED', `${userName} is not invited`);
      setUserName(userName);
      cloud.putParticipant(ownerName, { userName, role: participant.role });
    },
  };
}

/**
 * One device's CloudStore on the in-memory `cloud`, signed out unless `userName` is given. Beyond
 * the contract it has `calls`, the requests that it received, and the controls at the end.
 */
export function createFakeCloudStore({
  network,
  photoStore,
  cloud = createFakeCloud(),
  userName = null,
  provider = 'icloud',
  maxBatchSize = 200,
}) {
  const device = { userName, inviteeName: null };
  const changes = createEmitter();
  const interceptorsByMethod = new Map();
  const calls = [];

  const notifyOtherDevices = () => cloud.emitChange(device);
  cloud.onChange((sourceDevice) => {
    if (sourceDevice !== device && device.userName && network.isOnline()) changes.emit();
  });

  const guardCall = (handleRequest, method) => async (request) => {
    calls.push({ method, request });
    if (!device.userName) throw createError('SIGNED_OUT', `${method} needs an account`);
    if (!network.isOnline()) throw createError('OFFLINE', `${method} needs the network`);
    const interceptor = interceptorsByMethod.get(method);
    if (!interceptor) return handleRequest(request);
    return interceptor(request, async () => handleRequest(request));
  };

  /** `interceptor(request, send)` answers each call of `method`. Returns the function to stop. */
  function intercept(method, interceptor) {
    interceptorsByMethod.set(method, interceptor);
    return () => interceptorsByMethod.delete(method);
  }

  function interceptOnce(method, interceptor) {
    const stopIntercepting = intercept(method, (request, send) => {
      stopIntercepting();
      return interceptor(request, send);
    });
  }

  function setUserName(nextUserName) {
    device.userName = nextUserName;
    changes.emit();
  }

  const handlers = {
    ...createZoneCalls({ cloud, device, photoStore, pageSize: maxBatchSize, notifyOtherDevices }),
    ...createFakeCloudSharing({ cloud, device, provider }),
  };

  return {
    provider,
    maxBatchSize,
    photoDownloadMode: provider === 'drive' ? 'onDemand' : 'eager',
    connection: provider === 'drive' ? createDriveConnection({ cloud, device, setUserName }) : null,
    getAccount: async () => ({
      status: device.userName ? 'available' : 'signedOut',
      accountId: device.userName,
    }),
    onChange: changes.subscribe,
    ...mapValues(handlers, guardCall),

    calls,
    intercept,
    interceptOnce,
    /** Makes every call of `method` reject with `code`. Returns the function to stop. */
    failCalls: (method, code, properties) =>
      intercept(method, async () => {
        throw createError(code, `${method} failed with ${code}`, properties);
      }),
    dropNextWriteResponse: () =>
      interceptOnce('write', async (request, send) => {
        await send();
        throw createError('CLOUD_UNAVAILABLE', 'The response to write was lost');
      }),
    signIn: setUserName,
    signOut: () => setUserName(null),
    /** Sets whom the user picks in iCloud's sharing sheet. Null dismisses it. */
    setInviteeName(inviteeName) {
      device.inviteeName = inviteeName;
    },
  };
}
