import { encodeArchive } from './archive';
import { retryOnFileChange } from './driveErrors';
import { createNextVersion, decodeInventory, readAllRows, saveRows } from './inventoryArchive';
import { isValidRecord } from '../../utils/records/isValidRecord';
import { mergeRecords } from '../../utils/records/mergeRecords';

const NONCE_LENGTH = 8;

function selectMergedRecord(record, storedRow) {
  if (!isValidRecord(storedRow)) return record;
  const merged = mergeRecords(storedRow, record);
  return merged === storedRow ? null : merged;
}

/** Downloads and uploads inventory files, and keeps the latest bytes of each in memory. */
export function createInventoryFiles({ api, createId }) {
  const contentByFileId = new Map();

  /** `file` must have been fetched before this call, so that its etag is never newer than the bytes. */
  async function loadInventory(file) {
    let content = contentByFileId.get(file.id);
    if (!content || content.checksum !== file.checksum) {
      content = { checksum: file.checksum, bytes: await api.downloadBytes(file) };
      contentByFileId.set(file.id, content);
    }
    return decodeInventory(content.bytes);
  }

  /**
   * Saves `records` (see saveRows) in one conditional upload. Resolves to the `previous` inventory
   * and the new `version`, which is null when there was nothing to save.
   */
  async function updateInventory(file, { records, selectRecord }) {
    const previous = await loadInventory(file);
    const version = createNextVersion(previous, createId().slice(0, NONCE_LENGTH));
    const inventory = await saveRows(previous, { records, version, selectRecord });
    if (inventory === previous) return { previous, version: null };

    const bytes = encodeArchive(inventory);
    const { checksum } = await api.uploadBytes(file, bytes, { keepsPreviousRevision: true });
    contentByFileId.set(file.id, { checksum, bytes });
    return { previous, version };
  }

  function mergeInventory(sourceFileId, targetFileId) {
    return retryOnFileChange(async () => {
      const source = await loadInventory(await api.getFile(sourceFileId));
      await updateInventory(await api.getFile(targetFileId), {
        records: readAllRows(source).filter(isValidRecord),
        selectRecord: selectMergedRecord,
      });
      contentByFileId.delete(sourceFileId);
    });
  }

  return { loadInventory, updateInventory, mergeInventory };
}
