import { listLineage } from '../store/recordTree';
import { isDeleted } from '../utils/records/recordTypes';

/**
 * A record in the user's terms, which stays readable once the record is gone.
 *
 * @typedef {object} ChangeDescription
 * @property {string} type
 * @property {'added'|'changed'|'deleted'} action
 * @property {string|null} name
 * @property {number|null} quantity
 * @property {string|null} binCode The bin of an item or a photo.
 */

function getAction(record) {
  if (isDeleted(record)) return 'deleted';
  return record.cloudVersion === null || record.type === 'photo' ? 'added' : 'changed';
}

/** @returns {ChangeDescription} */
export function describeChange(reader, record) {
  const { content, name, labelAlias, code } = record.fields;
  const [, parent] = listLineage(reader, record);
  return {
    type: record.type,
    action: getAction(record),
    name: content?.name ?? name ?? labelAlias ?? code ?? null,
    quantity: content?.quantity ?? null,
    binCode: parent?.fields.code ?? null,
  };
}
