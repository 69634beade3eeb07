import { applyWriteOutcomes, mergeCloudRecords } from './commands/recordCommands';
import { forEachChunk, RECORDS_PER_CHUNK } from './forEachChunk';
import { checkCloudRecord, pullZone } from './pullZone';
import { isIncomingPurge } from './stalePurges';
import { createError } from '../utils/errors/createError';

const MAX_PASS_COUNT = 5;

function toCloudRecord({ id, type, fields, timestamps, cloudVersion }) {
  return { id, type, fields, timestamps, cloudVersion };
}

function createWriteError({ id, code, retryAfterMs }) {
  return createError(code, `Writing record ${id} failed with ${code}`, { retryAfterMs });
}

/** Resolves to one WriteResult per record, halving the request while it is too large. */
async function writeRecords(cloudStore, zoneId, records) {
  try {
    const results = await cloudStore.write({ zoneId, records: records.map(toCloudRecord) });
    const failure = results.find(({ code }) => code === 'BATCH_TOO_LARGE');
    if (failure) throw createWriteError(failure);
    return results;
  } catch (error) {
    if (error.code !== 'BATCH_TOO_LARGE') throw error;
    if (records.length === 1) return [{ id: records[0].id, status: 'failed', code: error.code }];
    const middleIndex = Math.ceil(records.length / 2);
    return [
      ...(await writeRecords(cloudStore, zoneId, records.slice(0, middleIndex))),
      ...(await writeRecords(cloudStore, zoneId, records.slice(middleIndex))),
    ];
  }
}

async function applyWriteResults(context, { zoneId, sentById, results }) {
  const { store, uploadedIds } = context;
  const outcomes = [];
  const conflictingRecords = [];

  for (const { id, status, cloudVersion, record } of results) {
    const sent = sentById.get(id);
    if (status === 'saved') {
      outcomes.push({ sent, cloudVersion, isSaved: true });
      uploadedIds.add(id);
    } else if (status === 'conflict' && checkCloudRecord(context, zoneId, record)) {
      conflictingRecords.push(record);
    } else if (status !== 'failed') {
      // The cloud's row is missing or malformed, so the next pass replaces it.
      outcomes.push({ sent, cloudVersion: record?.cloudVersion ?? null, isSaved: false });
    }
  }
  await store.run(applyWriteOutcomes, { outcomes });

  // A purge can be merged only with its ancestors' rows, which a pull brings.
  if (conflictingRecords.some((record) => isIncomingPurge(store.reader, zoneId, record))) {
    await pullZone(context, zoneId);
  } else {
    await store.run(mergeCloudRecords, { zoneId, records: conflictingRecords, uploadedIds });
  }
}

/** Sends each of `ids` once. Resolves to the WriteResults that are not 'saved'. */
async function pushRecords(context, zoneId, ids) {
  const { store, cloudStore, onProgress } = context;
  const unsavedResults = [];

  for (let startIndex = 0; startIndex < ids.length; startIndex += cloudStore.maxBatchSize) {
    const batchIds = ids.slice(startIndex, startIndex + cloudStore.maxBatchSize);
    const records = batchIds.map((id) => store.reader.getRecord(zoneId, id));
    const sentById = new Map(records.map((record) => [record.id, record]));
    const batchResults = await writeRecords(cloudStore, zoneId, records);
    await forEachChunk(batchResults, (results) =>
      applyWriteResults(context, { zoneId, sentById, results }),
    );

    const failures = batchResults.filter(({ status }) => status === 'failed');
    // One refused row does not hold back the others, but a refused batch predicts the next.
    if (failures.length === records.length) throw createWriteError(failures[0]);
    unsavedResults.push(...batchResults.filter(({ status }) => status !== 'saved'));
    if (ids.length >= RECORDS_PER_CHUNK) {
      const count = startIndex + records.length;
      onProgress({ direction: 'upload', count, totalCount: ids.length });
    }
  }
  return unsavedResults;
}

/** Uploads the zone's pending records, and sends a conflicting one again once it is merged. */
export async function pushZone(context, zoneId) {
  const { reader } = context.store;
  let ids = reader.listPendingRecords(zoneId).map(({ id }) => id);
  let failure = null;

  for (let passCount = 0; ids.length > 0; passCount += 1) {
    if (passCount === MAX_PASS_COUNT) {
      const message = `${ids.length} records still conflict after ${MAX_PASS_COUNT} passes`;
      throw createError('CLOUD_UNAVAILABLE', message);
    }
    const results = await pushRecords(context, zoneId, ids);
    failure ??= results.find(({ status }) => status === 'failed');
    ids = results
      .filter(({ id, status }) => status !== 'failed' && reader.getRecord(zoneId, id).isPending)
      .map(({ id }) => id);
  }
  if (failure) throw createWriteError(failure);
}
