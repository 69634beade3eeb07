import isEqual from 'lodash/isEqual';

import { buildSyncStatus } from './buildSyncStatus';
import { createEmitter } from '../utils/events/createEmitter';

/** Holds the engine's activity, and the SyncStatus that keeps its identity until it differs. */
export function createSyncStatusStore({ store, network }) {
  const changes = createEmitter();
  let activity = {
    hasAccount: false,
    hasSynced: false,
    recordError: null,
    photoError: null,
    progress: null,
    photoUploadCount: 0,
    unconfirmedZoneIds: [],
  };
  const buildStatus = () =>
    buildSyncStatus({ reader: store.reader, isOnline: network.isOnline(), activity });
  let status = buildStatus();

  return {
    getStatus: () => status,
    getActivity: () => activity,
    subscribe: changes.subscribe,
    update(activityChanges = {}) {
      activity = { ...activity, ...activityChanges };
      const nextStatus = buildStatus();
      if (isEqual(nextStatus, status)) return;
      status = nextStatus;
      changes.emit();
    },
  };
}
