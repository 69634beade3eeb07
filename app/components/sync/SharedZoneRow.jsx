import upperFirst from 'lodash/upperFirst';
import { useState } from 'react';

import Avatar from './Avatar';
import { useOpenSheet } from '../../context/SheetContext';
import { useSyncEngine } from '../../context/SyncContext';
import { useTranslation } from '../../context/TranslationContext';
import { useCloudRequest } from '../../hooks/useCloudRequest';
import Button from '../Button';
import ListRow from '../ListRow';
import ConfirmSheet from '../sheets/ConfirmSheet';

/** Whose shelves the user has been given, in which role, and the way to leave them. */
export default function SharedZoneRow({ zone }) {
  const { t } = useTranslation();
  const syncEngine = useSyncEngine();
  const openSheet = useOpenSheet();
  const runRequest = useCloudRequest();
  const [isLeaving, setIsLeaving] = useState(false);
  const owner = zone.ownerName ?? t('household.unnamedOwner');

  async function leaveZone() {
    const pendingCount = syncEngine.countUnsentChanges(zone.id);
    const sentences = [t('household.leave.message')];
    if (pendingCount > 0) sentences.push(t('sync.pendingLoss', { count: pendingCount }));
    const isConfirmed = await openSheet(ConfirmSheet, {
      title: t('household.leave.title', { owner }),
      message: sentences.join(' '),
      confirmLabel: t('household.leave.confirm'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    setIsLeaving(true);
    await runRequest(() => syncEngine.leaveZone(zone.id));
    setIsLeaving(false);
  }

  return (
    <ListRow
      leading={<Avatar name={zone.ownerName} />}
      title={upperFirst(t('household.zoneTitle', { owner }))}
      subtitle={t(`household.roles.${zone.role}`)}
      trailing={
        <Button
          isCompact
          variant="secondary"
          label={t('household.leave.action')}
          aria-label={t('household.leave.label', { owner })}
          isLoading={isLeaving}
          onPress={leaveZone}
        />
      }
    />
  );
}
