import { requireLiveRecord } from './guards';
import { createError } from '../../utils/errors/createError';
import { getParentId, PARENT_FIELD_BY_TYPE } from '../../utils/records/recordTypes';

// Each command takes `{ moves: [{ id, parentId }] }`, writes only the parent ids, and returns the
// input that undoes it.

function moveRecords(transaction, { type, parentType, moves }) {
  const inverseMoves = moves.map(({ id, parentId }) => {
    const record = requireLiveRecord(transaction, type, id);
    const parent = requireLiveRecord(transaction, parentType, parentId);
    if (parent.zoneId !== record.zoneId) {
      const message = `Cannot move ${type} ${id} from zone ${record.zoneId} to ${parent.zoneId}`;
      throw createError('CROSS_ZONE_MOVE', message);
    }
    transaction.updateRecord(record, { [PARENT_FIELD_BY_TYPE[type]]: parentId });
    return { id, parentId: getParentId(record) };
  });
  return { moves: inverseMoves };
}

export function moveItems(transaction, { moves }) {
  return moveRecords(transaction, { type: 'item', parentType: 'bin', moves });
}

export function moveBins(transaction, { moves }) {
  return moveRecords(transaction, { type: 'bin', parentType: 'shelf', moves });
}

export function moveShelves(transaction, { moves }) {
  return moveRecords(transaction, { type: 'shelf', parentType: 'location', moves });
}
