import { useDraftActions } from './useDraftActions';
import { useUndoableActions } from './useUndoableActions';
import { useDraft } from '../context/DraftContext';
import { useSnapshot } from '../context/InventoryContext';
import { useTranslation } from '../context/TranslationContext';
import { selectCanEdit } from '../store/selectors';

/**
 * Returns the bin's saved `photos` or, with `isDraft`, those of its draft. `deletePhoto(photo)` is
 * null for a viewer.
 */
export function useViewerPhotos(binId, isDraft) {
  const snapshot = useSnapshot();
  const draft = useDraft(binId);
  const { removePhoto } = useDraftActions(binId);
  const { deleteWithUndo } = useUndoableActions();
  const { t } = useTranslation();
  if (isDraft) return { photos: draft.photos, deletePhoto: removePhoto };

  const deleteSavedPhoto = ({ id }) => deleteWithUndo([id], t('photos.deleted'));
  const bin = snapshot.binsById.get(binId);
  const canEdit = selectCanEdit(snapshot, bin?.zoneId);
  return { photos: bin?.photos ?? [], deletePhoto: canEdit ? deleteSavedPhoto : null };
}
