import isEqual from 'lodash/isEqual';

import { mergeRecords } from '../../utils/records/mergeRecords';
import { describeChange } from '../describeChange';
import { findHiddenEdits } from '../findHiddenEdits';
import { revertStalePurges } from '../stalePurges';
import { findZone, getPullState, getPullStateKey } from '../syncMetadata';
import { updateNotices } from './noticeCommands';
import { markPhotos } from './photoCommands';

function toLocalRecord(zoneId, { id, type, fields, timestamps, cloudVersion }) {
  return { zoneId, id, type, fields, timestamps, cloudVersion, isPending: false };
}

const hasNewerFields = (record, other) => mergeRecords(other, record) !== other;

function mergeCloudRecord(zone, local, remote) {
  // A viewer cannot publish what the cloud lacks, so the cloud's row replaces theirs.
  if (!local || (zone.role === 'viewer' && !local.isPending)) return toLocalRecord(zone.id, remote);
  return {
    ...mergeRecords(local, remote),
    cloudVersion: remote.cloudVersion,
    isPending: hasNewerFields(local, remote),
  };
}

/** Merges valid CloudRecords into the zone, and stores `pullState` with them when it is given. */
export function mergeCloudRecords(transaction, { zoneId, records, pullState, uploadedIds }) {
  const { reader } = transaction;
  const zone = findZone(reader, zoneId);
  const getLocal = ({ id }) => reader.getRecord(zoneId, id);
  const mergedRecords = records.map((remote) => mergeCloudRecord(zone, getLocal(remote), remote));
  const finalRecords =
    zone.role === 'viewer' ? mergedRecords : revertStalePurges(transaction, mergedRecords);
  finalRecords.forEach(transaction.putRecord);

  // The device that purged a photo also deletes its file from the cloud.
  const revertedRecords = finalRecords.filter((record, index) => record !== mergedRecords[index]);
  if (revertedRecords.length > 0) {
    markPhotos(transaction, { photos: revertedRecords, isInCloud: false });
  }
  if (pullState && !isEqual(pullState, getPullState(reader, zoneId))) {
    transaction.setMetadata(getPullStateKey(zoneId), pullState);
  }

  const merges = finalRecords
    .map((merged, index) => ({ merged, remote: records[index] }))
    .filter(({ merged }) => merged.fields !== getLocal(merged)?.fields);
  const { ownEditIds, remoteEditIds } = findHiddenEdits(reader, merges, uploadedIds);
  const notices = [
    { kind: 'ownEditHidden', zoneId, recordIds: ownEditIds },
    { kind: 'remoteEditHidden', zoneId, recordIds: remoteEditIds },
  ];
  updateNotices(transaction, { added: notices.filter(({ recordIds }) => recordIds.length > 0) });
}

/** Ends a read from a null cursor: queues the rows that the cloud lacks. A viewer drops them. */
export function completeFullRead(transaction, { zoneId }) {
  const { reader } = transaction;
  const isViewer = findZone(reader, zoneId).role === 'viewer';
  for (const record of reader.listRecords(zoneId)) {
    if (record.cloudVersion !== null || record.isPending) continue;
    if (isViewer) transaction.removeRecord(record);
    else transaction.putRecord({ ...record, isPending: true });
  }
  const pullState = { ...getPullState(reader, zoneId), isComplete: true };
  transaction.setMetadata(getPullStateKey(zoneId), pullState);
}

/**
 * Stores the cloudVersion that each sent record now has. A saved record stays pending when it was
 * edited during its upload.
 *
 * @param {{outcomes: {sent: InventoryRecord, cloudVersion: string|null, isSaved: boolean}[]}} input
 */
export function applyWriteOutcomes(transaction, { outcomes }) {
  for (const { sent, cloudVersion, isSaved } of outcomes) {
    const current = transaction.reader.getRecord(sent.zoneId, sent.id);
    const isPending = !isSaved || current.fields !== sent.fields;
    transaction.putRecord({ ...current, cloudVersion, isPending });
  }
}

/** Replaces the zone's pending records with the cloud's rows, and lists what that discards. */
export function revertPendingRecords(transaction, { zoneId, cloudRecordsById }) {
  const { reader } = transaction;
  const changes = [];
  for (const record of reader.listPendingRecords(zoneId)) {
    const remote = cloudRecordsById.get(record.id);
    if (remote) transaction.putRecord(toLocalRecord(zoneId, remote));
    else transaction.removeRecord(record);
    if (!remote || hasNewerFields(record, remote)) changes.push(describeChange(reader, record));
  }
  if (changes.length === 0) return;

  updateNotices(transaction, { added: [{ kind: 'changesRejected', zoneId, changes }] });
}
