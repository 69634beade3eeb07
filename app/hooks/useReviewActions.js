import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';

import { useAndroidBack } from './useAndroidBack';
import { useCommand } from './useCommand';
import { useDraftActions } from './useDraftActions';
import { useHaptics } from './useHaptics';
import NextBinSheet from '../components/capture/NextBinSheet';
import { useDraft, useDraftStore } from '../context/DraftContext';
import { useServices } from '../context/ServicesContext';
import { useOpenSheet } from '../context/SheetContext';
import { saveBinContents } from '../store/commands/itemCommands';

export const isRowIncluded = (row) => row.isChecked !== false;

/** The ways out of Review. Only Save and Cancel end the draft; any other way keeps it. */
export function useReviewActions(bin, editor) {
  const navigation = useNavigation();
  const { photoStore } = useServices();
  const draftStore = useDraftStore();
  const { photos } = useDraft(bin.id);
  const { discardDraft } = useDraftActions(bin.id);
  const openSheet = useOpenSheet();
  const runCommand = useCommand();
  const playHaptic = useHaptics();

  const keepPendingName = useEffectEvent(() => editor.commitPendingName());
  useEffect(() => navigation.addListener('beforeRemove', () => keepPendingName()), [navigation]);

  async function saveReview() {
    const rows = editor.commitPendingName();
    if (!rows) return;
    const { isSaved } = await runCommand(saveBinContents, {
      binId: bin.id,
      originalItems: bin.items,
      items: rows.filter(isRowIncluded),
      // Android's backup restores a draft without its files.
      photos: photos.filter(({ fileRef }) => photoStore.getUri(fileRef)),
    });
    if (!isSaved) return;

    playHaptic('success');
    navigation.goBack();
    draftStore.removeDraft(bin.id);
    openSheet(NextBinSheet, { binId: bin.id });
  }

  async function cancelReview() {
    editor.commitPendingName();
    if (await discardDraft()) navigation.goBack();
  }
  useAndroidBack(useIsFocused(), cancelReview);

  return { saveReview, cancelReview };
}
