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
 * The state of an ItemEditor: its rows, and `pendingName`, the text not yet entered as a row.
 *
 * @param {EditorRow[] | (() => EditorRow[])} initialRows
 * @param {object} [newRowDefaults] Extra properties of each typed row, such as `isChecked`.
 */
export function useItemEditor(initialRows, newRowDefaults) {
  const { createId } = useServices();
  const getFieldError = useValidation();
  const [rows, setRows] = useState(initialRows);
  const [pendingName, setPendingName] = useState('');
  const hasPendingName = pendingName.trim() !== '';
  const pendingNameError = hasPendingName ? getFieldError(itemNameSchema, pendingName) : null;

  /** Enters the pending name, and returns all rows, or null when that name is invalid. */
  function commitPendingName() {
    if (!hasPendingName) return rows;
    if (pendingNameError) return null;
    const name = itemNameSchema.cast(pendingName);
    const row = {
      key: createId(),
      name,
      brand: null,
      quantity: 1,
      source: 'typed',
      ...newRowDefaults,
    };
    setRows((current) => [...current, row]);
    setPendingName('');
    return [...rows, row];
  }

  return {
    rows,
    setRows,
    pendingName,
    setPendingName,
    hasPendingName,
    pendingNameError,
    commitPendingName,
    updateRow: (key, changes) =>
      setRows((current) => current.map((row) => (row.key === key ? { ...row, ...changes } : row))),
    removeRow: (key) => setRows((current) => current.filter((row) => row.key !== key)),
  };
}
