import { useState } from 'react';

import { useServices } from '../../context/ServicesContext';
import { useOpenSheet } from '../../context/SheetContext';
import { useSyncEngine, useSyncStatus } from '../../context/SyncContext';
import { useTranslation } from '../../context/TranslationContext';
import { useCloudRequest } from '../../hooks/useCloudRequest';
import Button from '../Button';
import ConfirmSheet from '../sheets/ConfirmSheet';

function RequestButton({ request, ...props }) {
  const runRequest = useCloudRequest();
  const [isLoading, setIsLoading] = useState(false);

  async function handlePress() {
    setIsLoading(true);
    await runRequest(request);
    setIsLoading(false);
  }

  return <Button {...props} isLoading={isLoading} onPress={handlePress} />;
}

function AccountActions() {
  const { t } = useTranslation();
  const syncEngine = useSyncEngine();
  const openSheet = useOpenSheet();

  async function acceptAccount(choice) {
    const shouldKeepRecords = choice === 'copy';
    const pendingCount = syncEngine.countUnsentChanges();
    const sentences = [t(`sync.account.${choice}.message`)];
    if (!shouldKeepRecords && pendingCount > 0) {
      sentences.push(t('sync.pendingLoss', { count: pendingCount }));
    }
    const isConfirmed = await openSheet(ConfirmSheet, {
      title: t(`sync.account.${choice}.title`),
      message: sentences.join(' '),
      confirmLabel: t(`sync.account.${choice}.confirm`),
      isDestructive: !shouldKeepRecords,
    });
    if (isConfirmed) await syncEngine.acceptAccount({ shouldKeepRecords });
  }

  return (
    <>
      <RequestButton label={t('sync.account.copy.action')} request={() => acceptAccount('copy')} />
      <RequestButton
        variant="secondary"
        label={t('sync.account.replace.action')}
        request={() => acceptAccount('replace')}
      />
    </>
  );
}

/** What the user can do in the current sync state. Connecting Drive has its own card. */
export default function SyncActions() {
  const { t } = useTranslation();
  const { cloudStore, linking } = useServices();
  const syncEngine = useSyncEngine();
  const { state } = useSyncStatus();

  switch (state) {
    case 'accountChanged':
      return <AccountActions />;
    case 'zoneDeleted':
      return <RequestButton label={t('sync.uploadAgain')} request={syncEngine.uploadOwnZone} />;
    case 'failed':
    case 'storageFull':
      return <RequestButton label={t('common.tryAgain')} request={syncEngine.syncNow} />;
    case 'signedOut':
      if (cloudStore.connection) return null;
      return <Button label={t('common.openSettings')} onPress={() => linking.openSettings()} />;
    default:
      return (
        <RequestButton
          variant="secondary"
          icon="sync-outline"
          label={t('sync.syncNow')}
          isDisabled={state === 'offline'}
          request={syncEngine.syncNow}
        />
      );
  }
}
