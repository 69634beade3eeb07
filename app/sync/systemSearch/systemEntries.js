import uniq from 'lodash/uniq';

import { selectBinPathText } from '../../store/selectors';
import { getBinLabel } from '../../utils/bins/getBinLabel';
import { listItemNames } from '../../utils/bins/listItemNames';
import { buildBinLink } from '../../utils/links/binLinks';

/**
 * A bin as the system's search shows it.
 *
 * @typedef {object} SystemEntry
 * @property {string} id The bin's id.
 * @property {string} url
 * @property {string} label
 * @property {string} title "Bin B014 · Top shelf · Garage"
 * @property {string} summary
 * @property {string[]} keywords
 */

/** Increase this when an entry or an answer changes form, so that installed apps rebuild theirs. */
const FORMAT_VERSION = 1;

const contentHashesByBin = new WeakMap();

/** 32-bit FNV-1a. */
function hashText(text) {
  let hash = 0x811c9dc5;
  for (let index = 0; index < text.length; index += 1) {
    hash = Math.imul(hash ^ text.charCodeAt(index), 0x01000193);
  }
  return hash;
}

function getContentHash(bin) {
  if (!contentHashesByBin.has(bin)) {
    const contents = bin.items.map((item) => [
      item.name,
      item.brand,
      item.checkedOutAt,
      item.checkoutNote,
    ]);
    contentHashesByBin.set(
      bin,
      hashText(JSON.stringify([bin.code, bin.labelAlias, bin.updatedAt, contents])),
    );
  }
  return contentHashesByBin.get(bin);
}

/** Returns a string that changes whenever the bin's entry or the answers about its items would. */
export function getFingerprint(snapshot, bin, { language }) {
  return [FORMAT_VERSION, language, selectBinPathText(snapshot, bin), getContentHash(bin)].join(
    ' ',
  );
}

/** @returns {SystemEntry} */
export function buildSystemEntry(snapshot, bin, { t }) {
  const label = t('find.binTitle', { label: getBinLabel(bin) });
  const itemTexts = bin.items.flatMap((item) => [item.name, item.brand]);
  return {
    id: bin.id,
    url: buildBinLink(bin.id),
    label,
    title: `${label} · ${selectBinPathText(snapshot, bin)}`,
    summary: listItemNames(bin) || t('bin.empty'),
    keywords: uniq([bin.code, bin.labelAlias, ...itemTexts].filter(Boolean)),
  };
}
