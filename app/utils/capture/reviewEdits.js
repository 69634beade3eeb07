import omit from 'lodash/omit';
import pickBy from 'lodash/pickBy';

import { findSameItem } from './findSameItem';

/**
 * What the user did to one row of Review. The rows themselves change underneath, as photos are
 * recognized or removed and as saved items sync, so a draft stores edits and not rows.
 *
 * @typedef {object} ReviewEdit
 * @property {ReviewRow} original The row before its first edit, which also identifies it.
 * @property {object} changes The fields that the user set.
 * @property {boolean} [isDeleted]
 * @property {boolean} [isSeparate] The user typed it beside a listed row of the same name.
 */

function updateEdit(edits, row, getFields) {
  const existingEdit = edits.find(({ original }) => original.key === row.key);
  const edit = existingEdit ?? { original: row, changes: {} };
  const updatedEdit = { ...edit, ...getFields(edit) };
  if (!existingEdit) return [...edits, updatedEdit];
  return edits.map((other) => (other === existingEdit ? updatedEdit : other));
}

export function recordRowChange(edits, row, fields) {
  const changedFields = pickBy(fields, (value, name) => value !== row[name]);
  // Correcting an unchecked row's name or quantity means that the user wants it.
  const impliedFields = row.isChecked === false ? { isChecked: true } : {};
  if (Object.keys(changedFields).length === 0) return edits;
  return updateEdit(edits, row, ({ changes }) => ({
    changes: { ...changes, ...impliedFields, ...changedFields },
  }));
}

export function recordRowDeletion(edits, row) {
  const isTypedRow = row.source === 'typed' && !row.id && row.seenIn === 0;
  if (isTypedRow) return edits.filter(({ original }) => original.key !== row.key);
  return updateEdit(edits, row, () => ({ isDeleted: true }));
}

/** A candidate that is recognized later under the typed row's name merges into that row. */
export function recordTypedRow(edits, row, { recognizedRows, locale }) {
  return [
    ...edits,
    {
      original: { ...row, seenIn: 0, isUncertain: false },
      changes: { name: row.name, source: 'typed', isUncertain: false },
      isSeparate: Boolean(findSameItem(recognizedRows, row, locale)),
    },
  ];
}

function findEditedRow(rows, { original, isSeparate }, locale) {
  if (original.id) return rows.find((row) => row.id === original.id);
  if (isSeparate) return undefined;
  const candidateRows = rows.filter((row) => !row.id);
  return findSameItem(candidateRows, original, locale);
}

function applyEdit(row, { original, changes }) {
  const editedRow = { ...row, ...changes, key: original.key };
  return editedRow.source === 'typed' ? omit(editedRow, 'isChecked') : editedRow;
}

/** Returns the rows that Review shows. An edited row outlives its photo, or its saved item. */
export function applyReviewEdits(recognizedRows, edits, locale) {
  const editsByRow = new Map();
  const detachedRows = [];

  for (const edit of edits) {
    const uneditedRows = recognizedRows.filter((row) => !editsByRow.has(row));
    const row = findEditedRow(uneditedRows, edit, locale);
    if (row) editsByRow.set(row, edit);
    else if (!edit.isDeleted && edit.changes.isChecked !== false) {
      detachedRows.push(applyEdit({ ...omit(edit.original, 'id'), seenIn: 0 }, edit));
    }
  }

  const attachedRows = recognizedRows
    .filter((row) => !editsByRow.get(row)?.isDeleted)
    .map((row) => (editsByRow.has(row) ? applyEdit(row, editsByRow.get(row)) : row));
  return [...attachedRows, ...detachedRows];
}
