import { useServices } from '../../context/ServicesContext';
import { useSyncStatus } from '../../context/SyncContext';
import { useTranslation } from '../../context/TranslationContext';
import Card from '../Card';
import ListRow from '../ListRow';

export default function SyncDetails() {
  const { t, formatDateTime, formatNumber } = useTranslation();
  const { cloudStore } = useServices();
  const { lastSyncedAt, pendingCount, photoUploadCount } = useSyncStatus();

  return (
    <Card>
      <ListRow title={t('sync.details.cloud')} value={t(`sync.providers.${cloudStore.provider}`)} />
      <ListRow
        title={t('sync.details.lastSynced')}
        value={lastSyncedAt === null ? t('sync.details.never') : formatDateTime(lastSyncedAt)}
      />
      <ListRow
        title={t('sync.details.pendingChanges')}
        value={pendingCount === 0 ? t('sync.details.none') : formatNumber(pendingCount)}
      />
      {photoUploadCount > 0 && (
        <ListRow title={t('sync.details.pendingPhotos')} value={formatNumber(photoUploadCount)} />
      )}
    </Card>
  );
}
