/** Returns the distinct photo files that `records` refer to. */
export function listFileRefs(records) {
  const photos = records.filter((record) => record.type === 'photo' && record.fields.fileRef);
  return Array.from(new Set(photos.map((photo) => photo.fields.fileRef)));
}
