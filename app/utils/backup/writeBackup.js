import sumBy from 'lodash/sumBy';

import { formatManifest, getPhotoEntryName, MANIFEST_NAME } from './backupManifest';
import { listFileRefs } from './listFileRefs';
import { createZipWriter } from './zipWriter';
import { createError } from '../errors/createError';

// With the manifest, this stays below the 4 GiB at which an archive needs ZIP64.
const MAX_PHOTO_BYTE_COUNT = 4_000_000_000;

/**
 * Streams a backup of `records` to `writeBytes`, one photo at a time. A photo whose file is not on
 * this device keeps its record.
 *
 * @param {object} options
 * @param {InventoryRecord[]} options.records
 * @param {number} options.createdAt
 * @param {PhotoStore} options.photoStore
 * @param {(bytes: Uint8Array) => void} options.writeBytes
 * @param {(ratio: number) => Promise<void>} options.reportProgress Stops the work by rejecting.
 */
export async function writeBackup({ records, createdAt, photoStore, writeBytes, reportProgress }) {
  const fileRefs = listFileRefs(records).filter((fileRef) => photoStore.getUri(fileRef));
  const byteCount = sumBy(fileRefs, (fileRef) => photoStore.getByteCount(fileRef));
  if (byteCount > MAX_PHOTO_BYTE_COUNT) {
    throw createError('BACKUP_TOO_LARGE', `byteCount ${byteCount} exceeds ${MAX_PHOTO_BYTE_COUNT}`);
  }

  const zipWriter = createZipWriter(writeBytes);
  zipWriter.addEntry(MANIFEST_NAME, formatManifest({ createdAt, records, fileRefs }));
  for (const [index, fileRef] of fileRefs.entries()) {
    await reportProgress(index / fileRefs.length);
    zipWriter.addEntry(getPhotoEntryName(fileRef), await photoStore.readBytes(fileRef));
  }
  await reportProgress(1);
  zipWriter.finishArchive();
}
