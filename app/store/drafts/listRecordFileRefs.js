/** Returns the Set of files that any record refers to, in any zone, deleted records included. */
export function listRecordFileRefs(reader) {
  const fileRefs = new Set();
  for (const zone of reader.listZones()) {
    for (const { fields } of reader.listRecords(zone.id)) {
      if (fields.fileRef) fileRefs.add(fields.fileRef);
    }
  }
  return fileRefs;
}
