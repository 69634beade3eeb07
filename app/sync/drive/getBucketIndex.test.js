import countBy from 'lodash/countBy';
import times from 'lodash/times';
import { createHash } from 'node:crypto';

import { getBucketIndex } from './getBucketIndex';

test('keeps the assignment that existing files rely on', () => {
  expect(getBucketIndex('zone', 128)).toBe(3);
});

test('spreads ids evenly', () => {
  const ids = times(8000, (index) => createHash('md5').update(String(index)).digest('hex'));
  const bucketSizes = Object.values(countBy(ids, (id) => getBucketIndex(id, 8)));
  expect(Math.max(...bucketSizes)).toBeLessThan(1100);
});
