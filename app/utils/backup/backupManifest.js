import { createError } from '../errors/createError';
import { isFileRef, isValidRecord } from '../records/isValidRecord';

/**
 * The JSON file of a backup. docs/backup-and-csv.md describes the format.
 *
 * @typedef {object} BackupManifest
 * @property {number} createdAt
 * @property {{id, type, fields, timestamps}[]} records
 * @property {string[]} fileRefs The photo files in the archive.
 */

export const MANIFEST_NAME = 'lidless-backup.json';
export const getPhotoEntryName = (fileRef) => `photos/${fileRef}`;

const FORMAT_NAME = 'lidless-backup';
const FORMAT_VERSION = 1;

/** The zone record holds its owner's entitlement, which a file must not carry to another user. */
function pickPortableRecords(records) {
  return records
    .filter((record) => record.type !== 'zone')
    .map(({ id, type, fields, timestamps }) => ({ id, type, fields, timestamps }));
}

export function formatManifest({ createdAt, records, fileRefs }) {
  const manifest = {
    format: FORMAT_NAME,
    version: FORMAT_VERSION,
    createdAt,
    fileRefs,
    records: pickPortableRecords(records),
  };
  return new TextEncoder().encode(JSON.stringify(manifest));
}

function parseJson(bytes) {
  try {
    return JSON.parse(new TextDecoder('utf-8', { fatal: true }).decode(bytes));
  } catch (cause) {
    throw createError('BACKUP_DAMAGED', `${MANIFEST_NAME} is not UTF-8 JSON`, { cause });
  }
}

function isValidManifest({ version, createdAt, records, fileRefs }) {
  return (
    version === FORMAT_VERSION &&
    new Date(createdAt).getTime() === createdAt &&
    Array.isArray(fileRefs) &&
    fileRefs.every(isFileRef) &&
    Array.isArray(records) &&
    records.every(isValidRecord) &&
    new Set(records.map((record) => record.id)).size === records.length
  );
}

/** Returns a BackupManifest, or throws BACKUP_FOREIGN, BACKUP_TOO_NEW or BACKUP_DAMAGED. */
export function parseManifest(bytes) {
  const manifest = parseJson(bytes);
  if (manifest?.format !== FORMAT_NAME) {
    throw createError('BACKUP_FOREIGN', `format is ${manifest?.format}, expected ${FORMAT_NAME}`);
  }
  if (manifest.version > FORMAT_VERSION) {
    throw createError('BACKUP_TOO_NEW', `version ${manifest.version} exceeds ${FORMAT_VERSION}`);
  }
  if (!isValidManifest(manifest)) {
    throw createError('BACKUP_DAMAGED', `${MANIFEST_NAME} has an invalid property or record`);
  }
  const { createdAt, records, fileRefs } = manifest;
  return { createdAt, records: pickPortableRecords(records), fileRefs };
}
