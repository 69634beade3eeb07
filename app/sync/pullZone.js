import partition from 'lodash/partition';

import { completeFullRead, mergeCloudRecords } from './commands/recordCommands';
import { forEachChunk, RECORDS_PER_CHUNK } from './forEachChunk';
import { isIncomingPurge } from './stalePurges';
import { getPullState } from './syncMetadata';
import { isValidRecord } from '../utils/records/isValidRecord';

/** Whether a cloud row can be merged. Logs one that cannot. */
export function checkCloudRecord({ store, logger }, zoneId, record) {
  const local = store.reader.getRecord(zoneId, record?.id);
  const isValid =
    isValidRecord(record) &&
    typeof record.cloudVersion === 'string' &&
    (!local || local.type === record.type);
  if (!isValid) logger.warn(`Skipped malformed cloud row ${record?.id} of zone ${zoneId}`);
  return isValid;
}

/** Awaits `processPage(page)` for every CloudPage after `cursor`. */
export async function readPages({ cloudStore }, { zoneId, cursor }, processPage) {
  let page = { cursor, hasMore: true };
  while (page.hasMore) {
    page = await cloudStore.read({ zoneId, cursor: page.cursor });
    await processPage(page);
  }
}

/**
 * Merges the zone's remote changes. Purges are merged last and together (see stalePurges.js). An
 * interrupted pull resumes after its last whole page that precedes them.
 */
export async function pullZone(context, zoneId) {
  const { store, uploadedIds, onProgress } = context;
  const { cursor, isComplete: wasComplete } = getPullState(store.reader, zoneId);
  const isComplete = wasComplete && cursor !== null;
  const deferredRowsById = new Map();
  let mergedCount = 0;

  // Drive lists every row after any change, and most of them are already known.
  const isKnown = (record) =>
    Boolean(record?.cloudVersion) &&
    record.cloudVersion === store.reader.getRecord(zoneId, record.id)?.cloudVersion;

  /** Returns the rows to merge now, and keeps the purges for the end. */
  function deferPurges(rows) {
    const [purges, others] = partition(rows, (row) => isIncomingPurge(store.reader, zoneId, row));
    purges.forEach((row) => deferredRowsById.set(row.id, row));
    others.forEach((row) => deferredRowsById.delete(row.id));
    return others;
  }

  async function mergeRows(rows, pagePullState) {
    const records = deferPurges(
      rows.filter((row) => !isKnown(row) && checkCloudRecord(context, zoneId, row)),
    );
    const pullState = deferredRowsById.size === 0 ? pagePullState : undefined;
    await store.run(mergeCloudRecords, { zoneId, records, pullState, uploadedIds });
    mergedCount += records.length;
    if (mergedCount >= RECORDS_PER_CHUNK) {
      onProgress({ direction: 'download', count: mergedCount, totalCount: null });
    }
  }

  await readPages(context, { zoneId, cursor }, async (page) => {
    const pullState = { cursor: page.cursor, isComplete };
    let remainingCount = page.records.length;
    if (remainingCount === 0) await mergeRows([], pullState);
    await forEachChunk(page.records, (rows) => {
      remainingCount -= rows.length;
      return mergeRows(rows, remainingCount === 0 ? pullState : undefined);
    });
    if (page.hasMore || deferredRowsById.size === 0) return;

    const records = Array.from(deferredRowsById.values());
    await store.run(mergeCloudRecords, { zoneId, records, pullState, uploadedIds });
  });
  if (!isComplete) await store.run(completeFullRead, { zoneId });
}
