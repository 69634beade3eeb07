import { createFakeCloudHarness } from '../../test/support/createFakeCloudHarness';
import { describeSyncConvergence } from '../../test/support/describeSyncConvergence';

// Batches and pages of three rows put their boundaries inside most syncs.
describeSyncConvergence('in-memory cloud', () => createFakeCloudHarness({ maxBatchSize: 3 }), {
  runCount: 200,
});
