import { Zip, ZipPassThrough } from 'fflate';

/**
 * Streams a ZIP archive to `writeBytes(chunk)`, holding no entry after `addEntry` returns. Entries
 * are stored without compression, because JPEGs do not shrink.
 */
export function createZipWriter(writeBytes) {
  const zip = new Zip((error, chunk) => {
    if (error) throw error;
    writeBytes(chunk);
  });

  return {
    addEntry(name, bytes) {
      const entry = new ZipPassThrough(name);
      zip.add(entry);
      entry.push(bytes, true);
    },
    finishArchive: () => zip.end(),
  };
}
