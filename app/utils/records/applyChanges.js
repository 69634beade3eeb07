import isEqual from 'lodash/isEqual';

/**
 * Returns a pending copy of `record` with the `changes` that differ from its fields, or `record`
 * itself when none differs. Each new timestamp exceeds the field's previous one, so an edit wins
 * over every edit that its device had seen, whatever the clocks say.
 */
export function applyChanges(record, changes, now) {
  const changedNames = Object.keys(changes).filter(
    (name) => !isEqual(record.fields[name] ?? null, changes[name] ?? null),
  );
  if (changedNames.length === 0) return record;

  const fields = { ...record.fields };
  const timestamps = { ...record.timestamps };
  for (const name of changedNames) {
    fields[name] = changes[name] ?? null;
    timestamps[name] = Math.max(now, (timestamps[name] ?? 0) + 1);
  }
  return { ...record, fields, timestamps, isPending: true };
}
