import range from 'lodash/range';

import { paginateLabels } from './paginateLabels';

test('fills each page with ten labels', () => {
  expect(paginateLabels(range(12), 0)).toEqual([range(10), [10, 11]]);
});

test('skips the cells before startIndex on the first page only', () => {
  expect(paginateLabels(['a', 'b'], 9)).toEqual([[...Array(9).fill(null), 'a'], ['b']]);
});

test('returns no page when there are no labels', () => {
  expect(paginateLabels([], 4)).toEqual([]);
});

test.each([-1, 10, 1.5, NaN])('rejects startIndex %d', (startIndex) => {
  expect(() => paginateLabels(['a'], startIndex)).toThrow('startIndex');
});
