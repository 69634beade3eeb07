import { createFakeNetwork } from '../fakes/basicFakes';
import { createFakeCloud } from '../fakes/createFakeCloud';
import { createFakeCloudStore } from '../fakes/createFakeCloudStore';
import { createFakePhotoStore } from '../fakes/createFakePhotoStore';

/** The CloudHarness (see describeCloudStoreContract.js) of the in-memory cloud. */
export async function createFakeCloudHarness({ maxBatchSize } = {}) {
  const cloud = createFakeCloud();

  return {
    cloud,
    async createDevice(userName) {
      const services = { network: createFakeNetwork(), photoStore: createFakePhotoStore() };
      const cloudStore = createFakeCloudStore({ ...services, cloud, userName, maxBatchSize });
      const { dropNextWriteResponse } = cloudStore;
      return { ...services, userName, cloudStore, dropNextWriteResponse };
    },
    async acceptInvitation({ ownerDevice, memberDevice: { userName }, role }) {
      ownerDevice.cloudStore.setInviteeName(userName);
      await ownerDevice.cloudStore.share({ role, title: 'Shelves' });
      return cloud.putParticipant(ownerDevice.userName, { userName, role });
    },
    close() {},
  };
}
