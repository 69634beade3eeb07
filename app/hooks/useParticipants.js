import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';

import { useServices } from '../context/ServicesContext';
import { useSyncStatus } from '../context/SyncContext';

/** In these sync states the cloud account is absent, or does not hold the device's shelves. */
const UNSHAREABLE_STATES = ['starting', 'signedOut', 'accountChanged', 'zoneDeleted'];

/**
 * The members of the user's own zone, read again after each sync while the screen is focused.
 * `participants` is null until a read succeeds, and `error` is the failure of the latest read.
 */
export function useParticipants() {
  const { cloudStore } = useServices();
  const { state, lastSyncedAt } = useSyncStatus();
  const isFocused = useIsFocused();
  const [result, setResult] = useState({ participants: null, error: null });
  const [reloadCount, setReloadCount] = useState(0);
  const canShare = !UNSHAREABLE_STATES.includes(state);
  const isOffline = state === 'offline';

  useEffect(() => {
    if (!canShare || !isFocused) return undefined;
    let isCurrent = true;
    cloudStore.listParticipants().then(
      (participants) => isCurrent && setResult({ participants, error: null }),
      (error) => isCurrent && setResult((previous) => ({ ...previous, error })),
    );
    return () => {
      isCurrent = false;
    };
  }, [cloudStore, canShare, isFocused, isOffline, lastSyncedAt, reloadCount]);

  return {
    canShare,
    participants: canShare ? result.participants : null,
    error: result.error,
    reloadParticipants: () => setReloadCount((count) => count + 1),
  };
}
