const collator = new Intl.Collator(undefined, { numeric: true, sensitivity: 'base' });

/** Orders digit runs by value, so "Box 2" precedes "Box 10". Case and accents compare equal. */
export function compareNaturally(a, b) {
  return collator.compare(a, b);
}
