import groupBy from 'lodash/groupBy';

import { foldText } from '../text/foldText';

const getItemKey = ({ name, brand }) => foldText(`${name}\n${brand ?? ''}`);

/** Removes and returns the first of `items` that passes `isMatch`. */
function takeItem(items = [], isMatch = () => true) {
  const index = items.findIndex(isMatch);
  return index < 0 ? undefined : items.splice(index, 1)[0];
}

/**
 * Pairs each of a file's items with at most one saved item of the same name and brand. Returns
 * the `newItems` that have no pair, and the `conflicts`, whose pair has another quantity.
 */
export function compareItems(fileItems, savedItems) {
  if (savedItems.length === 0) return { newItems: fileItems, conflicts: [] };
  const unpairedByKey = groupBy(savedItems, getItemKey);
  const differingItems = fileItems.filter(
    (item) =>
      !takeItem(unpairedByKey[getItemKey(item)], (saved) => saved.quantity === item.quantity),
  );

  const newItems = [];
  const conflicts = [];
  for (const item of differingItems) {
    const savedItem = takeItem(unpairedByKey[getItemKey(item)]);
    if (savedItem) conflicts.push({ savedItem, fileQuantity: item.quantity });
    else newItems.push(item);
  }
  return { newItems, conflicts };
}
