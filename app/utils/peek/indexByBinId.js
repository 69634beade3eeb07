/** Returns a Map from each bin id to the `entries` whose `binIds` hold it. */
export function indexByBinId(entries) {
  const entriesByBinId = new Map();
  for (const entry of entries) {
    for (const binId of entry.binIds) {
      if (entriesByBinId.has(binId)) entriesByBinId.get(binId).push(entry);
      else entriesByBinId.set(binId, [entry]);
    }
  }
  return entriesByBinId;
}
