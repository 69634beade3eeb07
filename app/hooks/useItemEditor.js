import { useState } from 'react';

import { useValidation } from './useValidation';
import { useServices } from '../context/ServicesContext';
import { itemNameSchema } from '../store/schemas';

/**
 * @typedef {object} EditorRow
 * @property {string} key Unique in the editor.
 * @property {string} [id] The saved item that the row edits.
 * @property {string} name
 * @property {string|null} brand
 * @property {number} quantity
 * @property {'recognized'|'typed'} source
 * @property {boolean} [isChecked] When present, the row shows a checkbox.
 */

/** @returns {EditorRow} */
export function createEditorRow({ id, name, brand, quantity, source }) {
  return { key: id, id, name, brand, quantity, source };
}

/**
 * Returns the `editor` of an ItemEditor. The caller owns `rows`; this adds `pendingName`, the text
 * not yet entered as a row.
 *
 * @param {object} options
 * @param {EditorRow[]} options.rows
 * @param {(row: EditorRow) => void} options.addRow
 * @param {(key: string, changes: object) => void} options.updateRow
 * @param {(key: string) => void} options.removeRow
 */
export function useItemEditor({ rows, addRow, updateRow, removeRow }) {
  const { createId } = useServices();
  const getFieldError = useValidation();
  const [pendingName, setPendingName] = useState('');
  const hasPendingName = pendingName.trim() !== '';
  const pendingNameError = hasPendingName ? getFieldError(itemNameSchema, pendingName) : null;

  /** Enters the pending name, and returns all rows, or null when that name is invalid. */
  function commitPendingName() {
    if (!hasPendingName) return rows;
    if (pendingNameError) return null;
    const name = itemNameSchema.cast(pendingName);
    const row = { key: createId(), name, brand: null, quantity: 1, source: 'typed' };
    addRow(row);
    setPendingName('');
    return [...rows, row];
  }

  return {
    rows,
    updateRow,
    removeRow,
    pendingName,
    setPendingName,
    hasPendingName,
    pendingNameError,
    commitPendingName,
  };
}
