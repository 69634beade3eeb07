import { useFileTask } from './useFileTask';
import { useHaptics } from './useHaptics';
import RestoreSheet from '../components/data/RestoreSheet';
import MessageSheet from '../components/sheets/MessageSheet';
import { useInventoryStore } from '../context/InventoryContext';
import { useServices } from '../context/ServicesContext';
import { useOpenSheet } from '../context/SheetContext';
import { useToast } from '../context/ToastContext';
import { useTranslation } from '../context/TranslationContext';
import { previewRestore, restoreBackup } from '../store/restoreBackup';
import { openBackup } from '../utils/backup/openBackup';

/** Returns `startRestore()`: pick a file, verify it, preview it, and restore it once confirmed. */
export function useBackupRestore() {
  const { photoStore } = useServices();
  const store = useInventoryStore();
  const openSheet = useOpenSheet();
  const playHaptic = useHaptics();
  const { runWithProgress, runWithErrorSheet, runWithPickedFile } = useFileTask();
  const { showToast } = useToast();
  const { t } = useTranslation();

  async function restoreFile(file) {
    const opened = await runWithProgress(t('restore.checking'), async (reportProgress) => {
      const backup = await openBackup(file, reportProgress);
      return { backup, preview: previewRestore({ store, photoStore, backup }) };
    });
    const { backup, preview } = opened;
    if (!preview.hasChanges && !preview.canRevive) {
      const texts = {
        title: t('restore.unchanged.title'),
        message: t('restore.unchanged.message'),
      };
      await openSheet(MessageSheet, texts);
      return;
    }

    const choice = await openSheet(RestoreSheet, { preview });
    if (!choice) return;
    const options = { shouldRevive: choice.shouldRevive, fallbackName: t('common.restoredName') };
    await runWithProgress(t('restore.progress'), (reportProgress) =>
      restoreBackup({ store, photoStore, backup, reportProgress }, options),
    );
    playHaptic('success');
    showToast({ message: t('restore.done') });
  }

  return () => runWithErrorSheet(t('restore.failed'), () => runWithPickedFile(restoreFile));
}
