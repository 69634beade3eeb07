import { createError } from '../../app/utils/errors/createError';

/** Returns a PickedFile over `bytes` that counts what is read from it. */
export function createFakePickedFile(bytes) {
  const file = {
    byteCount: bytes.length,
    readByteCount: 0,
    isReleased: false,
    async readBytes(offset, length) {
      file.readByteCount += length;
      return bytes.slice(offset, offset + length);
    },
    release() {
      file.isReleased = true;
    },
  };
  return file;
}

export function concatenateChunks(chunks) {
  const bytes = new Uint8Array(chunks.reduce((sum, chunk) => sum + chunk.length, 0));
  let offset = 0;
  for (const chunk of chunks) {
    bytes.set(chunk, offset);
    offset += chunk.length;
  }
  return bytes;
}

/** A FileExchange in memory. The picker is cancelled unless `setNextFile` precedes it. */
export function createFakeFileExchange() {
  const bytesByUri = new Map();
  let nextFile = null;
  let isDiskFull = false;

  return {
    async pickFile() {
      const file = nextFile;
      nextFile = null;
      return file;
    },
    async writeFile(name, writeContents) {
      const chunks = [];
      await writeContents((bytes) => {
        if (isDiskFull) throw createError('FILE_WRITE_FAILED', 'No space left on device');
        chunks.push(bytes);
      });
      const uri = `file:///cache/${name}`;
      bytesByUri.set(uri, concatenateChunks(chunks));
      return uri;
    },
    /** Returns the PickedFile that the next `pickFile` resolves to. */
    setNextFile(bytes) {
      nextFile = createFakePickedFile(bytes);
      return nextFile;
    },
    getWrittenBytes: (uri) => bytesByUri.get(uri),
    fillDisk() {
      isDiskFull = true;
    },
  };
}
