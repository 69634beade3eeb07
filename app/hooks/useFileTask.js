import ProgressSheet from '../components/data/ProgressSheet';
import MessageSheet from '../components/sheets/MessageSheet';
import { useServices } from '../context/ServicesContext';
import { useOpenSheet } from '../context/SheetContext';
import { useTranslation } from '../context/TranslationContext';

/** What the backup, restore, export and import flows share. */
export function useFileTask() {
  const { fileExchange, logger } = useServices();
  const openSheet = useOpenSheet();
  const { describeError } = useTranslation();

  /** Runs `runTask(reportProgress)` under a ProgressSheet, and settles as the task does. */
  async function runWithProgress(title, runTask) {
    const { result, error } = await openSheet(ProgressSheet, { title, runTask });
    if (error) throw error;
    return result;
  }

  /** Runs `runFlow`, and explains a failure in a sheet, since it may take time to read. */
  async function runWithErrorSheet(errorTitle, runFlow) {
    try {
      await runFlow();
    } catch (error) {
      if (error.code === 'CANCELLED') return;
      logger.warn(`A file task failed with code ${error.code}`, error);
      await openSheet(MessageSheet, { title: errorTitle, message: describeError(error) });
    }
  }

  /** Calls `processFile` with the PickedFile, unless the user cancels the picker. */
  async function runWithPickedFile(processFile) {
    const file = await fileExchange.pickFile();
    if (!file) return;
    try {
      await processFile(file);
    } finally {
      file.release();
    }
  }

  return { runWithProgress, runWithErrorSheet, runWithPickedFile };
}
