import { createDriveHarness } from '../../../test/support/createDriveHarness';
import { describeSyncConvergence } from '../../../test/support/describeSyncConvergence';

describeSyncConvergence('Google Drive', () => createDriveHarness(), { runCount: 25 });
