import { completeFullRead, mergeCloudRecords } from './commands/recordCommands';
import { forEachChunk, RECORDS_PER_CHUNK } from './forEachChunk';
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

/** Merges the zone's remote changes. An interrupted pull resumes after its last whole page. */
export async function pullZone(context, zoneId) {
  const { store, uploadedIds, onProgress } = context;
  const { cursor, isComplete: wasComplete } = getPullState(store.reader, zoneId);
  const isComplete = wasComplete && cursor !== null;
  let mergedCount = 0;

  // Drive lists every row after any change, and most of them are already known.
  const isKnown = (record) =>
    Boolean(record?.cloudVersion) &&
    record.cloudVersion === store.reader.getRecord(zoneId, record.id)?.cloudVersion;

  async function mergeRows(rows, pullState) {
    const records = rows.filter((row) => !isKnown(row) && checkCloudRecord(context, zoneId, row));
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
  });
  if (!isComplete) await store.run(completeFullRead, { zoneId });
}
