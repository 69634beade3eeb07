import { createCloudKitStore } from '../../app/sync/cloudKit/createCloudKitStore';
import { createFakeLogger, createFakeNetwork } from '../fakes/basicFakes';
import { createFakeCloudKitModule } from '../fakes/cloudKit/createFakeCloudKitModule';
import { createFakeContainer } from '../fakes/cloudKit/createFakeContainer';
import { createFakePhotoStore } from '../fakes/createFakePhotoStore';

/**
 * The CloudHarness (see describeCloudStoreContract.js) of the CloudKit adapter. A device also has
 * its fake native module as `cloudKit`, and that module's controls as `system`.
 */
export async function createCloudKitHarness() {
  const container = createFakeContainer();

  async function createDevice(userName) {
    const network = createFakeNetwork();
    const { cloudKit, device: system } = createFakeCloudKitModule({ container, network, userName });
    const dependencies = {
      cloudKit,
      logger: createFakeLogger(),
      photoStore: createFakePhotoStore(),
    };
    return {
      ...dependencies,
      cloudStore: createCloudKitStore(dependencies),
      network,
      system,
      dropNextWriteResponse() {
        system.shouldDropSaveResponse = true;
      },
    };
  }

  async function sendInvitation({ ownerDevice, memberDevice, role }) {
    ownerDevice.system.inviteeName = memberDevice.system.userName;
    await ownerDevice.cloudStore.share({ role, title: 'Shelves' });
  }

  async function acceptInvitation(request) {
    const ownerName = request.ownerDevice.system.userName;
    await sendInvitation(request);
    request.memberDevice.system.openInvitation(ownerName);
    const zones = await request.memberDevice.cloudStore.listZones();
    return zones.find((zone) => zone.ownerName === ownerName).id;
  }

  return { container, createDevice, sendInvitation, acceptInvitation, close() {} };
}

/** Resolves to the harness with `phone`, a device of Ana's whose own zone exists. */
export async function openCloudKitPhone() {
  const harness = await createCloudKitHarness();
  const phone = await harness.createDevice('Ana');
  await phone.cloudStore.createOwnZone();
  return { ...harness, phone };
}
