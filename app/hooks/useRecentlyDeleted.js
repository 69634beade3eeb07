import groupBy from 'lodash/groupBy';
import { useMemo } from 'react';

import { useCommand } from './useCommand';
import ConfirmSheet from '../components/sheets/ConfirmSheet';
import { useInventoryStore, useSnapshot } from '../context/InventoryContext';
import { useServices } from '../context/ServicesContext';
import { useOpenSheet } from '../context/SheetContext';
import { useToast } from '../context/ToastContext';
import { useTranslation } from '../context/TranslationContext';
import { restoreRecords } from '../store/commands/deleteCommands';
import { purgeRecords } from '../store/commands/purgeCommands';
import { listDeletedEntries } from '../store/deletedEntries';
import { removePhotoFile } from '../store/drafts/removePhotoFile';

/** Returns the DeletedEntries, and the actions that restore them or remove them for good. */
export function useRecentlyDeleted() {
  const services = useServices();
  const { reader } = useInventoryStore();
  const snapshot = useSnapshot();
  const runCommand = useCommand();
  const openSheet = useOpenSheet();
  const { showToast } = useToast();
  const { t } = useTranslation();
  const entries = useMemo(() => listDeletedEntries({ reader, snapshot }), [reader, snapshot]);

  async function restoreEntries(restoredEntries) {
    const recordsByZoneId = groupBy(
      restoredEntries.map((entry) => entry.record),
      'zoneId',
    );
    for (const [zoneId, records] of Object.entries(recordsByZoneId)) {
      const ids = records.map(({ id }) => id);
      const input = { ids, zoneId, fallbackName: t('common.restoredName') };
      if (!(await runCommand(restoreRecords, input)).isSaved) return;
    }
    showToast({ message: t('recentlyDeleted.restored') });
  }

  /** Asks first, under `title`. */
  async function purgeEntries(purgedEntries, title) {
    const isConfirmed = await openSheet(ConfirmSheet, {
      title,
      message: t('recentlyDeleted.purgeMessage'),
      confirmLabel: t('recentlyDeleted.purge'),
      isDestructive: true,
    });
    if (!isConfirmed) return;

    const targets = purgedEntries.map((entry) => entry.record);
    const { isSaved, result } = await runCommand(purgeRecords, { targets });
    if (!isSaved) return;
    await Promise.all(result.fileRefs.map((fileRef) => removePhotoFile(services, fileRef)));
    showToast({ message: t('recentlyDeleted.purged') });
  }

  return { entries, restoreEntries, purgeEntries };
}
