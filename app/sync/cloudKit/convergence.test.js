import { createCloudKitHarness } from '../../../test/support/createCloudKitHarness';
import { describeSyncConvergence } from '../../../test/support/describeSyncConvergence';

describeSyncConvergence('CloudKit', createCloudKitHarness, { runCount: 25 });
