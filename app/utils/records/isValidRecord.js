import { ZONE_RECORD_ID } from './recordTypes';
import { isBinCode } from '../bins/binCodes';

const UUID_SOURCE = '[0-9a-f]{8}(?:-[0-9a-f]{4}){3}-[0-9a-f]{12}';
const UUID_PATTERN = new RegExp(`^${UUID_SOURCE}$`);
const FILE_REF_PATTERN = new RegExp(`^${UUID_SOURCE}\\.jpg$`);
const MAX_DATE_MS = 8.64e15;

const isString = (value) => typeof value === 'string';
const isObject = (value) => value !== null && typeof value === 'object' && !Array.isArray(value);
const isTimestamp = (value) => Number.isInteger(value) && value >= 0 && value <= MAX_DATE_MS;
const allowNull = (isValid) => (value) => value == null || isValid(value);

export const isUuid = (value) => isString(value) && UUID_PATTERN.test(value);

/** A fileRef becomes a path, so it must be a bare file name. */
export const isFileRef = (value) => isString(value) && FILE_REF_PATTERN.test(value);

const isItemContent = (content) =>
  isObject(content) &&
  isString(content.name) &&
  allowNull(isString)(content.brand) &&
  Number.isInteger(content.quantity) &&
  content.quantity >= 1;

// Content fields are nullable because "Remove for good" erases them.
const FIELD_CHECKS_BY_TYPE = new Map(
  Object.entries({
    location: { name: allowNull(isString), sortIndex: Number.isFinite },
    shelf: { locationId: isUuid, name: allowNull(isString), sortIndex: Number.isFinite },
    bin: { shelfId: isUuid, code: isBinCode, labelAlias: allowNull(isString) },
    item: {
      binId: isUuid,
      content: allowNull(isItemContent),
      createdAt: isTimestamp,
      checkedOutAt: allowNull(isTimestamp),
      checkoutNote: allowNull(isString),
    },
    photo: { binId: isUuid, fileRef: allowNull(isFileRef), takenAt: isTimestamp },
  }),
);

/**
 * Checks that a record from outside the device (the cloud or a backup) has the shape that the
 * snapshot relies on. Unknown types and fields pass, and lengths are not limited, so that records
 * written by a later version survive.
 */
export function isValidRecord(record) {
  if (!isObject(record) || !isObject(record.fields) || !isObject(record.timestamps)) return false;
  if (!isString(record.type)) return false;
  if (record.type === 'zone' ? record.id !== ZONE_RECORD_ID : !isUuid(record.id)) return false;

  const { fields, timestamps } = record;
  const names = Object.keys(fields);
  if (names.length === 0 || names.length !== Object.keys(timestamps).length) return false;
  if (!names.every((name) => name !== '__proto__' && isTimestamp(timestamps[name]))) return false;
  if (![fields.deletedAt, fields.purgedAt].every(allowNull(isTimestamp))) return false;

  const fieldChecks = FIELD_CHECKS_BY_TYPE.get(record.type) ?? {};
  return Object.entries(fieldChecks).every(([name, isValid]) => isValid(fields[name]));
}
