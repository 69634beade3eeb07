import { createDriveHarness } from './createDriveHarness';

/**
 * Returns an object that holds, in each test, the functions of a Drive harness and `phone`, a
 * device of Ana's whose own zone exists.
 */
export function setUpDriveTest() {
  const context = {
    getInventoryFile: () => context.drive.listFiles('inventory')[0],
    replaceContent: (file, bytes) => context.drive.files.changeFile(file, { bytes }),
    trashFile: (file) => context.drive.files.changeFile(file, { isExplicitlyTrashed: true }),
    deleteFile: (file) => context.drive.files.filesById.delete(file.id),
    /** Resolves to a device of Ben's and its id for Ana's zone. */
    async addMember(role = 'editor') {
      const member = await context.createDevice('Ben');
      const request = { ownerDevice: context.phone, memberDevice: member, role };
      return { member, zoneId: await context.acceptInvitation(request) };
    },
  };

  beforeEach(async () => {
    Object.assign(context, await createDriveHarness());
    context.phone = await context.createDevice('Ana');
    await context.phone.cloudStore.createOwnZone();
  });

  afterEach(() => context.close());
  return context;
}
