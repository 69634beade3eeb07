import { inflateSync, strFromU8, ZipPassThrough } from 'fflate';

import { createError } from '../errors/createError';

// fflate's unzipSync needs the whole archive in memory. Its streaming Unzip ends an entry at the
// first bytes that look like a header, which a JPEG can contain, and it checks no CRC. So entries
// are located here through the central directory. Offsets follow APPNOTE.TXT, section 4.3.

const LOCAL_HEADER = { signature: 0x04034b50, length: 30 };
const DIRECTORY_HEADER = { signature: 0x02014b50, length: 46 };
const END_RECORD = { signature: 0x06054b50, length: 22 };
const MAX_COMMENT_LENGTH = 0xffff;
const ZIP64_MARKER = 0xffffffff;
const STORED_METHOD = 0;
const DEFLATE_METHOD = 8;
const ENCRYPTED_FLAG = 1;
const MAX_READ_BYTE_COUNT = 200_000_000;

const createView = (bytes) => new DataView(bytes.buffer, bytes.byteOffset, bytes.length);
const createDamageError = (message, cause) => createError('BACKUP_DAMAGED', message, { cause });

async function readRange(file, offset, length) {
  if (offset + length > file.byteCount || length > MAX_READ_BYTE_COUNT) {
    throw createDamageError(`Range ${offset}+${length} is invalid for ${file.byteCount} bytes`);
  }
  return file.readBytes(offset, length);
}

async function readEndRecord(file) {
  const length = Math.min(file.byteCount, END_RECORD.length + MAX_COMMENT_LENGTH);
  const view = createView(await readRange(file, file.byteCount - length, length));
  for (let offset = length - END_RECORD.length; offset >= 0; offset -= 1) {
    if (view.getUint32(offset, true) !== END_RECORD.signature) continue;
    return {
      directoryLength: view.getUint32(offset + 12, true),
      directoryOffset: view.getUint32(offset + 16, true),
    };
  }

  const isTruncatedZip =
    file.byteCount >= LOCAL_HEADER.length &&
    createView(await readRange(file, 0, 4)).getUint32(0, true) === LOCAL_HEADER.signature;
  const code = isTruncatedZip ? 'BACKUP_DAMAGED' : 'BACKUP_FOREIGN';
  throw createError(code, 'The file has no end of central directory record');
}

/**
 * Resolves to the entries of a ZIP archive. Each has a `name`, a `byteCount` and what readZipEntry
 * needs.
 *
 * @param {PickedFile} file
 */
export async function listZipEntries(file) {
  const { directoryOffset, directoryLength } = await readEndRecord(file);
  if (directoryOffset === ZIP64_MARKER) {
    throw createError('BACKUP_UNSUPPORTED_ZIP', 'The archive uses ZIP64');
  }
  const bytes = await readRange(file, directoryOffset, directoryLength);
  const view = createView(bytes);

  const entries = [];
  for (let offset = 0; offset < bytes.length;) {
    const nameOffset = offset + DIRECTORY_HEADER.length;
    if (nameOffset > bytes.length || view.getUint32(offset, true) !== DIRECTORY_HEADER.signature) {
      throw createDamageError(`No directory header at offset ${directoryOffset + offset}`);
    }
    const nameEnd = nameOffset + view.getUint16(offset + 28, true);
    entries.push({
      // Some Windows tools separate directories with a backslash.
      name: strFromU8(bytes.subarray(nameOffset, nameEnd)).replaceAll('\\', '/'),
      isEncrypted: (view.getUint16(offset + 8, true) & ENCRYPTED_FLAG) !== 0,
      method: view.getUint16(offset + 10, true),
      crc: view.getUint32(offset + 16, true),
      storedByteCount: view.getUint32(offset + 20, true),
      byteCount: view.getUint32(offset + 24, true),
      headerOffset: view.getUint32(offset + 42, true),
    });
    offset = nameEnd + view.getUint16(offset + 30, true) + view.getUint16(offset + 32, true);
  }
  return entries;
}

/** fflate exports no CRC-32 function, but its entries compute one. */
function computeCrc(bytes) {
  const entry = new ZipPassThrough('');
  entry.ondata = () => {};
  entry.push(bytes, true);
  return entry.crc >>> 0;
}

function inflateEntry(entry, storedBytes) {
  if (entry.byteCount > MAX_READ_BYTE_COUNT) {
    throw createDamageError(`Entry ${entry.name} declares ${entry.byteCount} bytes`);
  }
  try {
    return inflateSync(storedBytes, { out: new Uint8Array(entry.byteCount) });
  } catch (cause) {
    throw createDamageError(`Inflating ${entry.name} failed: ${cause.message}`, cause);
  }
}

/** Resolves to the contents of an entry, without checking them. */
export async function readZipEntry(file, entry) {
  const isZip64 = [entry.byteCount, entry.headerOffset].includes(ZIP64_MARKER);
  if (isZip64 || entry.isEncrypted || ![STORED_METHOD, DEFLATE_METHOD].includes(entry.method)) {
    const message = `Entry ${entry.name} is ZIP64, encrypted or has method ${entry.method}`;
    throw createError('BACKUP_UNSUPPORTED_ZIP', message);
  }

  const header = createView(await readRange(file, entry.headerOffset, LOCAL_HEADER.length));
  const headerLength =
    LOCAL_HEADER.length + header.getUint16(26, true) + header.getUint16(28, true);
  const storedBytes = await readRange(
    file,
    entry.headerOffset + headerLength,
    entry.storedByteCount,
  );
  return entry.method === STORED_METHOD ? storedBytes : inflateEntry(entry, storedBytes);
}

/** Like readZipEntry, and rejects with BACKUP_DAMAGED when the CRC of the contents differs. */
export async function readVerifiedZipEntry(file, entry) {
  const bytes = await readZipEntry(file, entry);
  if (computeCrc(bytes) !== entry.crc) throw createDamageError(`CRC mismatch in ${entry.name}`);
  return bytes;
}
