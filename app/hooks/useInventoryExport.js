import { useFileTask } from './useFileTask';
import { useZoneChoice } from './useZoneChoice';
import ConfirmSheet from '../components/sheets/ConfirmSheet';
import { useInventoryStore } from '../context/InventoryContext';
import { useServices } from '../context/ServicesContext';
import { useOpenSheet } from '../context/SheetContext';
import { useSyncEngine } from '../context/SyncContext';
import { useTranslation } from '../context/TranslationContext';
import { getExportFileName } from '../utils/backup/getExportFileName';
import { writeBackup } from '../utils/backup/writeBackup';
import { formatInventoryCsv, getCsvDelimiter } from '../utils/csv/formatInventoryCsv';

/** Returns `shareBackup()` and `shareCsv()`. Each writes one zone and opens the sharing sheet. */
export function useInventoryExport() {
  const { clock, fileExchange, photoStore, shareSheet } = useServices();
  const store = useInventoryStore();
  const syncEngine = useSyncEngine();
  const openSheet = useOpenSheet();
  const chooseZone = useZoneChoice();
  const { runWithProgress, runWithErrorSheet } = useFileTask();
  const { t, languageTag } = useTranslation();

  const listLocations = (zoneId) =>
    store.getSnapshot().locations.filter((location) => location.zoneId === zoneId);
  const listOccupiedZones = () =>
    store.getSnapshot().zones.filter((zone) => listLocations(zone.id).length > 0);

  /** Resolves to whether the backup should go ahead. */
  async function confirmMissingPhotos(zoneId) {
    const missingPhotos = store
      .getSnapshot()
      .bins.flatMap((bin) => bin.photos)
      .filter((photo) => photo.zoneId === zoneId && !photoStore.getUri(photo.fileRef));
    if (missingPhotos.length === 0) return true;

    missingPhotos.forEach((photo) => syncEngine.requestPhoto(photo));
    return openSheet(ConfirmSheet, {
      title: t('backup.missingPhotos.title', { count: missingPhotos.length }),
      message: t('backup.missingPhotos.message'),
      confirmLabel: t('backup.missingPhotos.confirm'),
    });
  }

  async function exportBackup() {
    const zoneId = await chooseZone(t('backup.chooseZone'), listOccupiedZones());
    if (!zoneId || !(await confirmMissingPhotos(zoneId))) return;

    const createdAt = clock.getTime();
    const records = store.reader.listRecords(zoneId);
    const uri = await runWithProgress(t('backup.progress'), (reportProgress) =>
      fileExchange.writeFile(getExportFileName(createdAt, 'zip'), (writeBytes) =>
        writeBackup({ records, createdAt, photoStore, writeBytes, reportProgress }),
      ),
    );
    await shareSheet.shareFile({ uri, mimeType: 'application/zip' });
  }

  async function exportCsv() {
    const zoneId = await chooseZone(t('csvExport.chooseZone'), listOccupiedZones());
    if (!zoneId) return;

    const bytes = formatInventoryCsv(listLocations(zoneId), getCsvDelimiter(languageTag));
    const fileName = getExportFileName(clock.getTime(), 'csv');
    const uri = await fileExchange.writeFile(fileName, (writeBytes) => writeBytes(bytes));
    await shareSheet.shareFile({ uri, mimeType: 'text/csv' });
  }

  return {
    shareBackup: () => runWithErrorSheet(t('backup.failed'), exportBackup),
    shareCsv: () => runWithErrorSheet(t('csvExport.failed'), exportCsv),
  };
}
