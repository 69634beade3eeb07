import { randomUUID } from 'node:crypto';

import { createDriveStore } from '../../app/sync/drive/createDriveStore';
import { createFakeKeyValueStore, createFakeLogger, createFakeNetwork } from '../fakes/basicFakes';
import { createFakePhotoStore } from '../fakes/createFakePhotoStore';
import { createFakeDrive } from '../fakes/drive/createFakeDrive';
import { createFakeDriveAuthorizer } from '../fakes/drive/createFakeDriveAuthorizer';
import { startLoopbackTransport } from '../fakes/drive/fakeDriveTransports';

export const isUpload = ({ url }) => url.includes('/upload/');
export const isDownload = ({ url }) => url.includes('alt=media');

/** A CloudHarness (see describeCloudStoreContract.js) of Drive adapters on one fake Drive. */
export async function createDriveHarness(startTransport = startLoopbackTransport) {
  const drive = createFakeDrive();
  const { baseUrl, fetch: sendToDrive, close } = await startTransport(drive);

  /** `overrides` are services of an earlier device: all of them to restart it. */
  function createDisconnectedDevice(userName, overrides = {}) {
    let dropsNextUploadResponse = false;
    async function fetch(url, options) {
      const response = await sendToDrive(url, options);
      if (!dropsNextUploadResponse || !isUpload({ url })) return response;
      dropsNextUploadResponse = false;
      throw new Error('The connection was reset');
    }

    const services = {
      authorizer: createFakeDriveAuthorizer(drive, drive.getUser(userName)),
      createId: randomUUID,
      keyValueStore: createFakeKeyValueStore(),
      logger: createFakeLogger(),
      network: createFakeNetwork(),
      photoStore: createFakePhotoStore(),
      ...overrides,
    };
    return {
      ...services,
      userName,
      cloudStore: createDriveStore({ baseUrl, fetch, ...services }),
      restart: () => createDisconnectedDevice(userName, services),
      dropNextWriteResponse() {
        dropsNextUploadResponse = true;
      },
    };
  }

  async function createDevice(userName, overrides) {
    const device = createDisconnectedDevice(userName, overrides);
    await device.cloudStore.connection.connect();
    return device;
  }

  async function inviteUser(ownerDevice, userName, role = 'editor') {
    const { emailAddress } = drive.getUser(userName);
    return (await ownerDevice.cloudStore.share({ role, emailAddress })).inviteUrl;
  }

  async function acceptInvitation({ ownerDevice, memberDevice, role }) {
    const inviteUrl = await inviteUser(ownerDevice, memberDevice.userName, role);
    await memberDevice.cloudStore.connection.joinZone(inviteUrl);
    return (await memberDevice.cloudStore.listZones()).at(-1).id;
  }

  /** Resolves to the requests that Drive received during `task`. */
  async function recordRequests(task) {
    const startIndex = drive.requests.length;
    await task();
    return drive.requests.slice(startIndex);
  }

  return {
    drive,
    acceptInvitation,
    close,
    createDevice,
    createDisconnectedDevice,
    inviteUser,
    recordRequests,
  };
}
