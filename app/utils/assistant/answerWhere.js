import partition from 'lodash/partition';
import uniqBy from 'lodash/uniqBy';

import { getBinLabel } from '../bins/getBinLabel';

/** @typedef {{item: Item, bin: Bin, shelf: Shelf, location: Location}} ItemPath */

/** A listener remembers no more than this many bins. */
const MAX_SPOKEN_COUNT = 3;

function getAddress({ bin, shelf, location }) {
  return { label: getBinLabel(bin), shelf: shelf.name, location: location.name };
}

function listStoredSentences(paths, t) {
  const binPaths = uniqBy(paths, 'bin.id');
  if (binPaths.length === 0) return [];
  if (binPaths.length === 1) return [t('assistant.oneBin', getAddress(binPaths[0]))];

  const remainingCount = binPaths.length - MAX_SPOKEN_COUNT;
  return [
    t('assistant.severalBins', { count: binPaths.length }),
    ...binPaths.slice(0, MAX_SPOKEN_COUNT).map((path) => t('assistant.bin', getAddress(path))),
    ...(remainingCount > 0 ? [t('assistant.moreBins', { count: remainingCount })] : []),
  ];
}

function describeCheckout(path, t) {
  const sentence = t('assistant.takenOut', getAddress(path));
  const note = path.item.checkoutNote;
  return note ? `${sentence} ${t('assistant.note', { note })}` : sentence;
}

/**
 * Returns what the voice assistant says about an item.
 *
 * @param {ItemPath[]} paths Every occurrence of one item name; empty when there is none.
 * @param {Translator['t']} t
 */
export function answerWhere(paths, t) {
  if (paths.length === 0) return t('assistant.notFound');
  const [storedPaths, checkedOutPaths] = partition(paths, ({ item }) => item.checkedOutAt === null);
  return [
    `${paths[0].item.name}:`,
    ...listStoredSentences(storedPaths, t),
    ...checkedOutPaths.slice(0, MAX_SPOKEN_COUNT).map((path) => describeCheckout(path, t)),
  ].join(' ');
}
