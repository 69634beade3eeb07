import chunk from 'lodash/chunk';

import { LABELS_PER_PAGE } from './papers';
import { createError } from '../errors/createError';

/** Returns the cells of each page. The first `startIndex` cells of the first page are null. */
export function paginateLabels(labels, startIndex) {
  if (!Number.isInteger(startIndex) || startIndex < 0 || startIndex >= LABELS_PER_PAGE) {
    const message = `startIndex ${startIndex} is not an integer from 0 to ${LABELS_PER_PAGE - 1}`;
    throw createError('INVALID_INPUT', message);
  }
  if (labels.length === 0) return [];
  return chunk([...Array(startIndex).fill(null), ...labels], LABELS_PER_PAGE);
}
