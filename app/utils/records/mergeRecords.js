/** Sorts object keys, because a cloud may return them in another order. */
function serializeValue(value) {
  return JSON.stringify(value ?? null, (_key, nested) => {
    if (nested === null || typeof nested !== 'object' || Array.isArray(nested)) return nested;
    return Object.fromEntries(Object.entries(nested).sort(([a], [b]) => (a < b ? -1 : 1)));
  });
}

function isFieldNewer(candidate, current, name) {
  const difference = candidate.timestamps[name] - (current.timestamps[name] ?? -Infinity);
  if (difference !== 0) return difference > 0;
  if (candidate.fields[name] === current.fields[name]) return false;
  return serializeValue(candidate.fields[name]) > serializeValue(current.fields[name]);
}

/**
 * Merges two versions of one record field by field: the later timestamp wins, and equal timestamps
 * compare the values. The fields and timestamps of the result do not depend on the argument order.
 * Every other property comes from `base`, which is returned itself when `other` has nothing newer.
 */
export function mergeRecords(base, other) {
  const newerNames = Object.keys(other.timestamps).filter((name) =>
    isFieldNewer(other, base, name),
  );
  if (newerNames.length === 0) return base;

  const fields = { ...base.fields };
  const timestamps = { ...base.timestamps };
  for (const name of newerNames) {
    fields[name] = other.fields[name];
    timestamps[name] = other.timestamps[name];
  }
  return { ...base, fields, timestamps };
}
