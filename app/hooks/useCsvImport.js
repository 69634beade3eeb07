import { useCommand } from './useCommand';
import { useFileTask } from './useFileTask';
import { useHaptics } from './useHaptics';
import { useZoneChoice } from './useZoneChoice';
import ImportSheet from '../components/data/ImportSheet';
import { useInventoryStore } from '../context/InventoryContext';
import { useOpenSheet } from '../context/SheetContext';
import { useToast } from '../context/ToastContext';
import { useTranslation } from '../context/TranslationContext';
import { importRows } from '../store/commands/importCommands';
import { planImport } from '../store/planImport';
import { selectWritableZones } from '../store/selectors';
import { requireCsvSize } from '../utils/csv/csvLimits';
import { parseInventoryCsv } from '../utils/csv/parseInventoryCsv';

async function readCsvFile(file, reportProgress) {
  const bytes = await file.readBytes(0, file.byteCount);
  await reportProgress(0.5);
  return parseInventoryCsv(bytes);
}

/** Returns `startImport()`: pick a file, preview what it adds, and import it once confirmed. */
export function useCsvImport() {
  const store = useInventoryStore();
  const openSheet = useOpenSheet();
  const runCommand = useCommand();
  const chooseZone = useZoneChoice();
  const playHaptic = useHaptics();
  const { runWithProgress, runWithErrorSheet, runWithPickedFile } = useFileTask();
  const { showToast } = useToast();
  const { t } = useTranslation();

  async function saveRows(input) {
    const { isSaved, result } = await runCommand(importRows, input);
    if (!isSaved) return false;
    playHaptic('success');
    const count = result.newItemCount;
    showToast({ message: count > 0 ? t('csvImport.itemsAdded', { count }) : t('csvImport.done') });
    return true;
  }

  async function importFile(file) {
    requireCsvSize(file.byteCount);
    const { rows, warnings } = await runWithProgress(t('csvImport.reading'), (reportProgress) =>
      readCsvFile(file, reportProgress),
    );
    const writableZones = selectWritableZones(store.getSnapshot());
    const zoneId = await chooseZone(t('csvImport.chooseZone'), writableZones);
    if (!zoneId) return;

    const input = { zoneId, rows, defaultName: t('csvImport.defaultName') };
    const plan = planImport({ reader: store.reader, snapshot: store.getSnapshot() }, input);
    await openSheet(ImportSheet, { plan, warnings, onImport: () => saveRows(input) });
  }

  return () => runWithErrorSheet(t('csvImport.failed'), () => runWithPickedFile(importFile));
}
