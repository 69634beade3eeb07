import { describeCloudRecordContract } from './describeCloudRecordContract';
import { describeCloudSharingContract } from './describeCloudSharingContract';

/**
 * One cloud and its users, for the suites that every CloudStore must pass.
 *
 * @typedef {object} CloudHarness
 * @property {(userName: string) => Promise<HarnessDevice>} createDevice Signed in. The same
 *   `userName` twice gives two devices of one account.
 * @property {(request: {ownerDevice, memberDevice, role: Role}) => Promise<string>} acceptInvitation
 *   Calls `share`, completes the acceptance and resolves to the member's id for the zone.
 * @property {() => *} close
 *
 * @typedef {object} HarnessDevice
 * @property {CloudStore} cloudStore
 * @property {PhotoStore} photoStore
 * @property {object} network From createFakeNetwork.
 * @property {() => void} [dropNextWriteResponse] The cloud applies the next write, and the device
 *   sees a network failure. Only describeSyncConvergence needs it.
 */

/** @param {() => Promise<CloudHarness>} createHarness */
export function describeCloudStoreContract(name, createHarness) {
  describe(`CloudStore contract: ${name}`, () => {
    // Before each test: `harness`, and `phone`, a device of Ana's whose own zone exists.
    const context = {};

    beforeEach(async () => {
      context.harness = await createHarness();
      context.phone = await context.harness.createDevice('Ana');
      await context.phone.cloudStore.listZones();
      await context.phone.cloudStore.createOwnZone();
    });

    afterEach(() => context.harness.close());

    describeCloudRecordContract(context);
    describeCloudSharingContract(context);
  });
}
