import { createError } from '../../utils/errors/createError';
import { FREE_BIN_LIMIT } from '../../utils/records/limits';
import { OWN_ZONE_ID } from '../../utils/records/recordTypes';
import { isRemoved } from '../recordTree';
import { selectZone } from '../selectors';

/** Returns the record with `id`, deleted or not, or throws NOT_FOUND. */
export function requireRecord({ reader }, id) {
  const record = reader.findRecord(id);
  if (!record) throw createError('NOT_FOUND', `No record has id ${id}`);
  return record;
}

/**
 * Like requireRecord, but prefers the copy that the screens show: a restored backup can put one id
 * in two zones.
 */
export function requireShownRecord(transaction, id) {
  const { reader } = transaction;
  const copies = reader.listZones().map((zone) => reader.getRecord(zone.id, id));
  return copies.find((copy) => copy && !isRemoved(reader, copy)) ?? requireRecord(transaction, id);
}

/** Like requireShownRecord, and throws REMOVED, with `recordId`, when it or an ancestor is deleted. */
export function requireLiveRecord(transaction, type, id) {
  const record = requireShownRecord(transaction, id);
  if (record.type !== type) {
    throw createError('NOT_FOUND', `Record ${id} has type ${record.type}, expected ${type}`);
  }
  if (isRemoved(transaction.reader, record)) {
    throw createError('REMOVED', `The ${type} ${id} or an ancestor is deleted`, { recordId: id });
  }
  return record;
}

/** Throws FREE_LIMIT in the own zone, or OWNER_LIMIT in a shared one, when the bins do not fit. */
export function requireBinCapacity(transaction, zoneId, addedBinCount) {
  const zone = selectZone(transaction.snapshot, zoneId);
  const isOwnZone = zoneId === OWN_ZONE_ID;
  const isUnlocked = isOwnZone ? transaction.isUnlocked : zone.isUnlocked;
  if (isUnlocked || addedBinCount === 0 || zone.binCount + addedBinCount <= FREE_BIN_LIMIT) return;

  throw createError(
    isOwnZone ? 'FREE_LIMIT' : 'OWNER_LIMIT',
    `binCount ${zone.binCount} plus addedBinCount ${addedBinCount} exceeds ${FREE_BIN_LIMIT}`,
  );
}
