import { useDiscardPrompt } from './useDiscardPrompt';
import RemovePhotoSheet from '../components/capture/RemovePhotoSheet';
import { useDraftStore } from '../context/DraftContext';
import { useOpenSheet } from '../context/SheetContext';
import { useTranslation } from '../context/TranslationContext';

/** The actions on a bin's draft that cannot be undone, each behind its question. */
export function useDraftActions(binId) {
  const draftStore = useDraftStore();
  const openSheet = useOpenSheet();
  const confirmDiscard = useDiscardPrompt();
  const { t } = useTranslation();

  /** Resolves to whether the bin has no draft any more. */
  async function discardDraft() {
    const draft = draftStore.getDraft(binId);
    if (!draft) return true;

    const count = draft.photos.length;
    const texts = { title: t('draft.discardTitle', { count }), message: t('draft.discardMessage') };
    if (!(await confirmDiscard(count > 0 ? texts : undefined))) return false;
    await draftStore.removeDraft(binId);
    return true;
  }

  async function removePhoto({ fileRef }) {
    if (await openSheet(RemovePhotoSheet, { fileRef }))
      await draftStore.removePhoto(binId, fileRef);
  }

  return { discardDraft, removePhoto };
}
