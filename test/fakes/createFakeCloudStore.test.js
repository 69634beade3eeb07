import { createFakeCloudHarness } from '../support/createFakeCloudHarness';
import { describeCloudStoreContract } from '../support/describeCloudStoreContract';

describeCloudStoreContract('in-memory cloud', createFakeCloudHarness);
