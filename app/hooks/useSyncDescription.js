import { describeSyncStatus } from '../components/sync/describeSyncStatus';
import { useServices } from '../context/ServicesContext';
import { useSyncStatus } from '../context/SyncContext';
import { useTranslation } from '../context/TranslationContext';

/** Returns the icon and the texts of the current sync status (see describeSyncStatus). */
export function useSyncDescription() {
  const { cloudStore } = useServices();
  return describeSyncStatus(useSyncStatus(), useTranslation(), cloudStore.provider);
}
