/** The fields that "Remove for good" erases. Ids, parent ids and bin codes remain. */
const CONTENT_FIELDS = [
  'name',
  'labelAlias',
  'tagId',
  'importKey',
  'content',
  'checkoutNote',
  'fileRef',
];

export const ERASED_CONTENT = Object.fromEntries(CONTENT_FIELDS.map((name) => [name, null]));

/** Returns the content fields of `purgedRecord`, with the erased ones taken from `earlierRecord`. */
export function recoverContent(purgedRecord, earlierRecord) {
  return Object.fromEntries(
    CONTENT_FIELDS.map((name) => [name, purgedRecord.fields[name] ?? earlierRecord?.fields[name]]),
  );
}
