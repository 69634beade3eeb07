import countBy from 'lodash/countBy';

import { describeCounts } from './describeCounts';
import { getBinLabel } from '../../utils/bins/getBinLabel';

function getRecordName({ type, fields }, t) {
  if (type === 'bin') return getBinLabel(fields);
  return fields.name ?? fields.content?.name ?? t(`recentlyDeleted.types.${type}`);
}

/** Returns the `name` of a DeletedEntry, the `path` where it was, and its `contents` as a list of counts. */
export function describeDeletedEntry({ record, ancestors, contents }, t) {
  const path = ancestors.slice(0, 2).map((ancestor) => getRecordName(ancestor, t));
  return {
    name: getRecordName(record, t),
    path: path.join(' · '),
    contents: describeCounts(countBy(contents, 'type'), t),
  };
}
