import { createError } from '../errors/createError';

const MAX_CSV_BYTE_COUNT = 20_000_000;
export const MAX_CSV_ROW_COUNT = 20_000;

export function requireCsvSize(byteCount) {
  if (byteCount <= MAX_CSV_BYTE_COUNT) return;
  throw createError(
    'CSV_TOO_LARGE',
    `byteCount ${byteCount} exceeds ${MAX_CSV_BYTE_COUNT} (20 MB)`,
  );
}
