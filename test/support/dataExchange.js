import { openTestStore } from './openTestStore';
import { importRows } from '../../app/store/commands/importCommands';
import { restoreBackup } from '../../app/store/restoreBackup';
import { openBackup } from '../../app/utils/backup/openBackup';
import { writeBackup } from '../../app/utils/backup/writeBackup';
import { parseInventoryCsv } from '../../app/utils/csv/parseInventoryCsv';
import { OWN_ZONE_ID } from '../../app/utils/records/recordTypes';
import { concatenateChunks, createFakePickedFile } from '../fakes/createFakeFileExchange';
import { createFakePhotoStore } from '../fakes/createFakePhotoStore';

const ignoreProgress = async () => {};

export const encodeLines = (...lines) => new TextEncoder().encode(lines.join('\n'));

export function importCsv(store, bytes, zoneId = OWN_ZONE_ID) {
  const { rows } = parseInventoryCsv(bytes);
  return store.run(importRows, { zoneId, rows, defaultName: 'Imported' });
}

/** Returns the fileRef that ends in `number`. */
export function buildFileRef(number) {
  return `00000000-0000-4000-8000-${String(number).padStart(12, '0')}.jpg`;
}

/** Opens a store and a PhotoStore. Each photo of `locations` gets a file holding its own name. */
export async function openDataDevice({ photoStore = createFakePhotoStore(), ...options } = {}) {
  const store = await openTestStore(options);
  for (const { fileRef } of store.getSnapshot().bins.flatMap((bin) => bin.photos)) {
    await photoStore.writeBytes(fileRef, encodeLines(`JPEG ${fileRef}`));
  }
  return { store, photoStore };
}

export async function createBackupBytes({ store, photoStore }, zoneId = OWN_ZONE_ID) {
  const chunks = [];
  await writeBackup({
    records: store.reader.listRecords(zoneId),
    createdAt: Date.now(),
    photoStore,
    writeBytes: (chunk) => chunks.push(chunk),
    reportProgress: ignoreProgress,
  });
  return concatenateChunks(chunks);
}

export function openBackupBytes(bytes) {
  return openBackup(createFakePickedFile(bytes), ignoreProgress);
}

export async function restoreBackupBytes(
  { store, photoStore },
  bytes,
  { shouldRevive = false, reportProgress = ignoreProgress } = {},
) {
  const backup = await openBackupBytes(bytes);
  const options = { shouldRevive, fallbackName: 'Restored' };
  await restoreBackup({ store, photoStore, backup, reportProgress }, options);
}
