import { strFromU8, strToU8 } from 'fflate';
import sumBy from 'lodash/sumBy';

import { createError } from '../../utils/errors/createError';

// The container of the inventory file and of a photo pack: SIGNATURE, the length of a JSON header
// as a big-endian uint32, that header, and then the bytes of each entry. The header comes first so
// that one entry can be downloaded with a Range request. docs/google-drive.md has the details.
const SIGNATURE = 'LIDL';
const PREFIX_BYTE_COUNT = 8;
const SCHEMA_VERSION = 1;

/**
 * @typedef {object} Archive
 * @property {object} metadata The header's other properties, which survive a rewrite.
 * @property {Map<string, Uint8Array>} entries
 */

export function createUnreadableError(message, cause) {
  return createError('CLOUD_DATA_UNREADABLE', message, { cause });
}

const getDataView = (bytes) => new DataView(bytes.buffer, bytes.byteOffset, bytes.length);

const isEntrySize = (entry) =>
  Array.isArray(entry) &&
  typeof entry[0] === 'string' &&
  Number.isInteger(entry[1]) &&
  entry[1] >= 0;

/** Returns the offset of the first entry. `bytes` is the start of a file that is not empty. */
export function getHeaderEnd(bytes) {
  const signature = strFromU8(bytes.subarray(0, SIGNATURE.length), true);
  if (bytes.length < PREFIX_BYTE_COUNT || signature !== SIGNATURE) {
    throw createUnreadableError(`The file does not start with ${SIGNATURE} and a header length`);
  }
  return PREFIX_BYTE_COUNT + getDataView(bytes).getUint32(SIGNATURE.length);
}

function parseHeaderJson(bytes) {
  try {
    return { ...JSON.parse(strFromU8(bytes)) };
  } catch (cause) {
    throw createUnreadableError('The header is not JSON', cause);
  }
}

/**
 * Returns `{ metadata, ranges }`, where `ranges` maps each entry's name to `[start, end]`. `bytes`
 * must include the header of the file, whose whole length is `fileByteCount`. A file of no bytes,
 * as Drive creates it, is an archive without entries.
 */
export function decodeHeader(bytes, fileByteCount) {
  if (fileByteCount === 0) return { metadata: {}, ranges: new Map() };

  let offset = getHeaderEnd(bytes);
  const header = parseHeaderJson(bytes.subarray(PREFIX_BYTE_COUNT, offset));
  const { schemaVersion, entrySizes, ...metadata } = header;
  if (schemaVersion > SCHEMA_VERSION) {
    const message = `schemaVersion ${schemaVersion} exceeds the supported ${SCHEMA_VERSION}`;
    throw createError('CLOUD_DATA_TOO_NEW', message);
  }
  if (schemaVersion !== SCHEMA_VERSION || !Array.isArray(entrySizes)) {
    throw createUnreadableError('The header lacks schemaVersion or entrySizes');
  }
  if (!entrySizes.every(isEntrySize)) throw createUnreadableError('entrySizes is malformed');

  const ranges = new Map();
  for (const [name, byteCount] of entrySizes) {
    ranges.set(name, [offset, offset + byteCount]);
    offset += byteCount;
  }
  if (offset !== fileByteCount) {
    throw createUnreadableError(`The header describes ${offset} bytes of ${fileByteCount}`);
  }
  return { metadata, ranges };
}

/** @returns {Archive} Its entries are views of `bytes`. */
export function decodeArchive(bytes) {
  const { metadata, ranges } = decodeHeader(bytes, bytes.length);
  const entries = Array.from(ranges, ([name, range]) => [name, bytes.subarray(...range)]);
  return { metadata, entries: new Map(entries) };
}

/** @param {Archive} archive */
export function encodeArchive({ metadata, entries }) {
  const entrySizes = Array.from(entries, ([name, entryBytes]) => [name, entryBytes.length]);
  const header = strToU8(
    JSON.stringify({ schemaVersion: SCHEMA_VERSION, ...metadata, entrySizes }),
  );
  const parts = [header, ...entries.values()];

  const bytes = new Uint8Array(PREFIX_BYTE_COUNT + sumBy(parts, 'length'));
  bytes.set(strToU8(SIGNATURE));
  getDataView(bytes).setUint32(SIGNATURE.length, header.length);
  let offset = PREFIX_BYTE_COUNT;
  for (const part of parts) {
    bytes.set(part, offset);
    offset += part.length;
  }
  return bytes;
}
