import { createError } from '../../utils/errors/createError';
import { FREE_BIN_LIMIT } from '../../utils/records/limits';
import { OWN_ZONE_ID } from '../../utils/records/recordTypes';
import { isRemoved, listCopies } from '../recordTree';
import { selectZone } from '../selectors';

/** Returns the records with `id`, deleted or not, optionally of one zone, or throws NOT_FOUND. */
export function requireCopies({ reader }, id, zoneId) {
  const copies = listCopies(reader, id).filter((copy) => !zoneId || copy.zoneId === zoneId);
  if (copies.length === 0) throw createError('NOT_FOUND', `No record has id ${id}`);
  return copies;
}

/** Returns the copy of `id` that the screens show, or else its first copy. */
export function requireShownRecord(transaction, id) {
  const copies = requireCopies(transaction, id);
  return copies.find((copy) => !isRemoved(transaction.reader, copy)) ?? copies[0];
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
