import { foldBrand } from './foldBrand';
import { normalizeName } from '../text/normalizeName';

/**
 * Returns the entry of `items` that names the same thing as `item`: the same normalized name, and
 * the same brand or a brand missing on one side. The same brand wins.
 */
export function findSameItem(items, item, locale) {
  const name = normalizeName(item.name, locale);
  const brand = foldBrand(item.brand);
  const sameNameItems = items.filter((other) => normalizeName(other.name, locale) === name);
  return (
    sameNameItems.find((other) => foldBrand(other.brand) === brand) ??
    sameNameItems.find((other) => !brand || !foldBrand(other.brand))
  );
}
