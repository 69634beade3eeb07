import { getPhotoEntryName, MANIFEST_NAME, parseManifest } from './backupManifest';
import { listZipEntries, readVerifiedZipEntry, readZipEntry } from './zipReader';
import { createError } from '../errors/createError';

/** @typedef {BackupManifest & {readPhoto: (fileRef: string) => Promise<Uint8Array>}} Backup */

/** Zipping an unzipped backup again puts its files inside a directory. */
function findManifestEntry(entries) {
  const manifestEntries = entries.filter(({ name }) => name.split('/').at(-1) === MANIFEST_NAME);
  if (manifestEntries.length === 1) return manifestEntries[0];
  const code = manifestEntries.length === 0 ? 'BACKUP_FOREIGN' : 'BACKUP_AMBIGUOUS';
  throw createError(code, `${manifestEntries.length} entries are named ${MANIFEST_NAME}`);
}

/**
 * Verifies every record and photo of a backup file, one photo at a time, and resolves to the
 * Backup. Nothing is written.
 *
 * @param {PickedFile} file
 * @param {(ratio: number) => Promise<void>} reportProgress Stops the work by rejecting.
 */
export async function openBackup(file, reportProgress) {
  const entries = await listZipEntries(file);
  const manifestEntry = findManifestEntry(entries);
  const manifest = parseManifest(await readVerifiedZipEntry(file, manifestEntry));
  const rootDirectory = manifestEntry.name.slice(0, -MANIFEST_NAME.length);
  const entriesByName = new Map(entries.map((entry) => [entry.name, entry]));

  function getPhotoEntry(fileRef) {
    const entry = entriesByName.get(rootDirectory + getPhotoEntryName(fileRef));
    if (!entry) throw createError('BACKUP_INCOMPLETE', `The archive has no entry for ${fileRef}`);
    return entry;
  }

  for (const [index, fileRef] of manifest.fileRefs.entries()) {
    await reportProgress(index / manifest.fileRefs.length);
    await readVerifiedZipEntry(file, getPhotoEntry(fileRef));
  }
  return { ...manifest, readPhoto: (fileRef) => readZipEntry(file, getPhotoEntry(fileRef)) };
}
