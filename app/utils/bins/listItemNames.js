const MAX_NAME_COUNT = 6;

/** Returns the first item names as one line, for a preview of the bin's contents. */
export function listItemNames(bin) {
  return bin.items
    .slice(0, MAX_NAME_COUNT)
    .map((item) => item.name)
    .join(', ');
}
