import chunk from 'lodash/chunk';

import { yieldToEventLoop } from '../utils/async/yieldToEventLoop';

/** The most rows in one transaction of a sync, which keeps each within about a frame. */
export const RECORDS_PER_CHUNK = 200;

/** Awaits `processChunk(values)` for each chunk, and lets the screens render between them. */
export async function forEachChunk(values, processChunk) {
  for (const [index, chunkValues] of chunk(values, RECORDS_PER_CHUNK).entries()) {
    if (index > 0) await yieldToEventLoop();
    await processChunk(chunkValues);
  }
}
