/**
 * A bin to walk to, and the requested items in it: none when the bin itself was requested.
 *
 * @typedef {{bin: object, items: object[]}} GuideTarget
 */

/**
 * Looks the guide's targets up in the current inventory. A moved item is followed to its new bin,
 * and what was deleted is left out.
 *
 * @returns {Map<string, GuideTarget>} By bin id, in the guide's order.
 */
export function resolveGuideTargets({ bins, binsById }, guide) {
  const targetsByBinId = new Map();

  for (const { binId, itemId } of guide?.targets ?? []) {
    const findItem = (candidate) => candidate.items.find((item) => item.id === itemId);
    let bin = binsById.get(binId);
    if (itemId && !(bin && findItem(bin))) bin = bins.find(findItem);
    if (!bin) continue;

    if (!targetsByBinId.has(bin.id)) targetsByBinId.set(bin.id, { bin, items: [] });
    if (itemId) targetsByBinId.get(bin.id).items.push(findItem(bin));
  }
  return targetsByBinId;
}
