import once from 'lodash/once';

import { createRecognitionQueue } from './createRecognitionQueue';
import { readDrafts, writeDraft } from './draftStorage';
import { listRecordFileRefs } from './listRecordFileRefs';
import { removePhotoFile } from './removePhotoFile';
import { createError } from '../../utils/errors/createError';
import { createEmitter } from '../../utils/events/createEmitter';
import { MAX_PHOTOS_PER_CAPTURE } from '../../utils/records/limits';
import { listCopies } from '../recordTree';

const PENDING_RECOGNITION = { status: 'pending', items: [], errorCode: null };

/**
 * Holds every bin's Draft (see draftStorage.js) and recognizes its photos, also while no screen
 * shows it. A change is visible at once and is then written to `keyValueStore`.
 *
 * @param {object} dependencies The services that it names, and the inventory's RecordReader.
 */
export function createDraftStore({ reader, keyValueStore, photoStore, recognizer, clock, logger }) {
  const draftsByBinId = new Map();
  const changes = createEmitter();
  const enqueueRecognition = createRecognitionQueue({ recognizer, photoStore, logger });
  let writeQueue = Promise.resolve();

  const getDraft = (binId) => draftsByBinId.get(binId) ?? null;
  const getPhotos = (binId) => getDraft(binId)?.photos ?? [];
  const hasPhoto = (binId, fileRef) => getPhotos(binId).some((photo) => photo.fileRef === fileRef);

  /** A draft without photos and edits is removed. After a failed write it lives on in memory. */
  function updateDraft(binId, fields) {
    const draft = { binId, photos: [], edits: [], ...getDraft(binId), ...fields };
    if (draft.photos.length + draft.edits.length > 0) draftsByBinId.set(binId, draft);
    else draftsByBinId.delete(binId);
    changes.emit();

    writeQueue = writeQueue
      .then(() => writeDraft(keyValueStore, binId, getDraft(binId)))
      .catch((error) => logger.warn(`Writing the draft of bin ${binId} failed`, error));
    return writeQueue;
  }

  function updatePhoto(binId, fileRef, fields) {
    const photos = getPhotos(binId).map((photo) =>
      photo.fileRef === fileRef ? { ...photo, ...fields } : photo,
    );
    updateDraft(binId, { photos });
  }

  async function recognizePhoto(binId, fileRef, locale) {
    const result = await enqueueRecognition(fileRef, locale, () => hasPhoto(binId, fileRef));
    if (hasPhoto(binId, fileRef)) updatePhoto(binId, fileRef, result);
  }

  function removeUnsavedFiles(fileRefs) {
    const savedFileRefs = listRecordFileRefs(reader);
    const unsavedFileRefs = fileRefs.filter((fileRef) => !savedFileRefs.has(fileRef));
    return Promise.all(
      unsavedFileRefs.map((fileRef) => removePhotoFile({ photoStore, logger }, fileRef)),
    );
  }

  /** Removes the draft, and those of its files that no record refers to. */
  async function removeDraft(binId) {
    const fileRefs = getPhotos(binId).map((photo) => photo.fileRef);
    await updateDraft(binId, { photos: [], edits: [] });
    await removeUnsavedFiles(fileRefs);
  }

  async function removeDrafts(isTarget) {
    const drafts = Array.from(draftsByBinId.values()).filter(isTarget);
    await Promise.all(drafts.map((draft) => removeDraft(draft.binId)));
  }

  const isOrphaned = ({ binId }) =>
    listCopies(reader, binId).every((bin) => bin.fields.purgedAt != null);

  async function loadDrafts(drafts) {
    // The app may have quit between Save and the draft's removal.
    const savedFileRefs = listRecordFileRefs(reader);
    const isSaved = ({ photos }) => photos.some((photo) => savedFileRefs.has(photo.fileRef));

    drafts.forEach((draft) => draftsByBinId.set(draft.binId, draft));
    await removeDrafts((draft) => isOrphaned(draft) || isSaved(draft));
    changes.emit();
  }

  const open = once(async () => {
    try {
      const { drafts, errors } = await readDrafts(keyValueStore);
      errors.forEach((error) => logger.warn('Reading a draft failed', error));
      if (drafts.length > 0) await loadDrafts(drafts);
      return errors.length === 0;
    } catch (error) {
      logger.warn('Listing the drafts failed', error);
      return false;
    }
  });

  return {
    /** Call it once the inventory is ready. Resolves to whether every stored draft was read. */
    open,
    getDraft,
    subscribe: changes.subscribe,
    listFileRefs: () =>
      Array.from(draftsByBinId.keys()).flatMap((binId) =>
        getPhotos(binId).map((photo) => photo.fileRef),
      ),

    /** Stores the camera's file at `sourceUri` and starts its recognition. */
    async addPhoto(binId, sourceUri, locale) {
      await open();
      const fileRef = await photoStore.importPhoto(sourceUri);
      if (getPhotos(binId).length >= MAX_PHOTOS_PER_CAPTURE) {
        await removeUnsavedFiles([fileRef]);
        const message = `The draft of bin ${binId} has ${MAX_PHOTOS_PER_CAPTURE} photos`;
        throw createError('DRAFT_FULL', message);
      }
      const photo = { fileRef, takenAt: clock.getTime(), ...PENDING_RECOGNITION };
      const write = updateDraft(binId, { photos: [...getPhotos(binId), photo] });
      recognizePhoto(binId, fileRef, locale);
      await write;
    },

    async removePhoto(binId, fileRef) {
      const photos = getPhotos(binId).filter((photo) => photo.fileRef !== fileRef);
      await updateDraft(binId, { photos });
      await removeUnsavedFiles([fileRef]);
    },

    retryFailedPhotos(binId, locale) {
      for (const { fileRef } of getPhotos(binId).filter((photo) => photo.status === 'failed')) {
        updatePhoto(binId, fileRef, PENDING_RECOGNITION);
        recognizePhoto(binId, fileRef, locale);
      }
    },

    updateEdits(binId, getEdits) {
      updateDraft(binId, { edits: getEdits(getDraft(binId)?.edits ?? []) });
    },
    removeDraft,
    /** Removes the drafts of bins that were removed for good or have left the device. */
    removeOrphanedDrafts: () => removeDrafts(isOrphaned),
  };
}
