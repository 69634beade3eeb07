const COUNT_KEY_BY_TYPE = {
  location: 'restore.locationCount',
  shelf: 'common.shelfCount',
  bin: 'common.binCount',
  item: 'common.itemCount',
  photo: 'common.photoCount',
};

/** Returns ["2 bins", "14 items"] for counts by record type, without the types that have none. */
export function describeCounts(countByType, t) {
  return Object.entries(COUNT_KEY_BY_TYPE)
    .filter(([type]) => countByType[type] > 0)
    .map(([type, key]) => t(key, { count: countByType[type] }));
}
