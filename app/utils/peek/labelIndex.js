import { differsOnlyByDigits, getConfusionKey, getLabelKey } from './labelText';
import { parseBinLink } from '../links/binLinks';

/**
 * @typedef {object} LabelMatch
 * @property {string[]} binIds More than one when bins share the code or the alias.
 * @property {'qr'|'code'|'alias'} kind
 * @property {boolean} isCorrected Whether an OCR confusion had to be corrected.
 */

const DIGIT = /\d/;

/** Indexes the codes and aliases of `bins`, so that a lookup costs the same for any inventory. */
export function createLabelIndex(bins) {
  const labelsByKey = new Map();
  const keysByConfusionKey = new Map();
  const aliasPrefixes = new Set();

  function addLabel(key, kind, binId) {
    if (!labelsByKey.has(key)) {
      const confusionKey = getConfusionKey(key);
      labelsByKey.set(key, { binIds: [], kind, isCorrected: false });
      keysByConfusionKey.set(confusionKey, [...(keysByConfusionKey.get(confusionKey) ?? []), key]);
    }
    const { binIds } = labelsByKey.get(key);
    if (!binIds.includes(binId)) binIds.push(binId);
  }

  for (const { id, code, labelAlias } of bins) {
    addLabel(getLabelKey(code), 'code', id);
    const aliasKey = getLabelKey(labelAlias ?? '');
    if (!aliasKey) continue;
    addLabel(aliasKey, 'alias', id);
    const confusionKey = getConfusionKey(aliasKey);
    for (let length = 1; length < confusionKey.length; length += 1) {
      aliasPrefixes.add(confusionKey.slice(0, length));
    }
  }

  const binIds = new Set(bins.map((bin) => bin.id));
  return { binIds, labelsByKey, keysByConfusionKey, aliasPrefixes };
}

function findCorrectedMatch({ labelsByKey, keysByConfusionKey }, key) {
  const labels = (keysByConfusionKey.get(getConfusionKey(key)) ?? [])
    .filter((labelKey) => differsOnlyByDigits(key, labelKey))
    .map((labelKey) => labelsByKey.get(labelKey))
    // A word without any digit is no code: BOSS is not B055.
    .filter((label) => label.kind === 'alias' || DIGIT.test(key));
  return labels.length === 1 ? { ...labels[0], isCorrected: true } : null;
}

/** @returns {LabelMatch|null} */
export function findLabelMatch(labelIndex, { type, text }) {
  if (type === 'qr') {
    const binId = parseBinLink(text)?.binId;
    return labelIndex.binIds.has(binId)
      ? { binIds: [binId], kind: 'qr', isCorrected: false }
      : null;
  }
  const key = getLabelKey(text);
  return labelIndex.labelsByKey.get(key) ?? findCorrectedMatch(labelIndex, key);
}

/** Returns the ids of the bins that a detection of `type` 'qr' or 'text' names. */
export function matchLabel(labelIndex, detection) {
  return [...(findLabelMatch(labelIndex, detection)?.binIds ?? [])];
}

/** Whether `text` could be the first line of an alias that continues on a second. */
export function isAliasPrefix(labelIndex, text) {
  return labelIndex.aliasPrefixes.has(getConfusionKey(getLabelKey(text)));
}
