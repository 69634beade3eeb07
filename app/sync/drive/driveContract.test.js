import { createDriveHarness } from '../../../test/support/createDriveHarness';
import { describeCloudStoreContract } from '../../../test/support/describeCloudStoreContract';

describeCloudStoreContract('Google Drive', () => createDriveHarness());
