import partition from 'lodash/partition';

const KEY_PREFIX = 'captureDraft:';

/**
 * The unsaved work of Capture and Review for one bin. It stays on this device.
 *
 * @typedef {object} Draft
 * @property {string} binId
 * @property {DraftPhoto[]} photos In the order taken.
 * @property {ReviewEdit[]} edits See utils/capture/reviewEdits.js.
 *
 * @typedef {object} DraftPhoto
 * @property {string} fileRef
 * @property {number} takenAt
 * @property {'pending'|'recognized'|'failed'} status
 * @property {RecognizedItem[]} items
 * @property {string|null} errorCode Set when `status` is 'failed'.
 */

/** Recognition is never repeated unasked, so a photo that a force quit cut off counts as failed. */
function failPendingPhoto(photo) {
  if (photo.status !== 'pending') return photo;
  return { ...photo, status: 'failed', errorCode: 'RECOGNITION_INTERRUPTED' };
}

async function readDraft(keyValueStore, key) {
  const draft = await keyValueStore.read(key);
  return { ...draft, photos: draft.photos.map(failPendingPhoto) };
}

/** Resolves to `{ drafts, errors }`, so that one unreadable draft does not hide the others. */
export async function readDrafts(keyValueStore) {
  const keys = (await keyValueStore.listKeys()).filter((key) => key.startsWith(KEY_PREFIX));
  const results = await Promise.allSettled(keys.map((key) => readDraft(keyValueStore, key)));
  const [fulfilled, rejected] = partition(results, { status: 'fulfilled' });
  return {
    drafts: fulfilled.map(({ value }) => value),
    errors: rejected.map(({ reason }) => reason),
  };
}

/** A null `draft` removes the bin's stored draft. */
export function writeDraft(keyValueStore, binId, draft) {
  const key = KEY_PREFIX + binId;
  return draft ? keyValueStore.write(key, draft) : keyValueStore.remove(key);
}
