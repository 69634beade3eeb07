import { useMemo } from 'react';

import { useCandidates } from './useCandidates';
import { useItemEditor } from './useItemEditor';
import { useDraft, useDraftStore } from '../context/DraftContext';
import { useTranslation } from '../context/TranslationContext';
import { buildRecognizedRows } from '../utils/capture/buildRecognizedRows';
import {
  applyReviewEdits,
  recordRowChange,
  recordRowDeletion,
  recordTypedRow,
} from '../utils/capture/reviewEdits';

/** Returns the `editor` of Review's ItemEditor. Every edit goes straight into the bin's draft. */
export function useReviewEditor(bin) {
  const { language: locale } = useTranslation();
  const draftStore = useDraftStore();
  const { photos, edits } = useDraft(bin.id);
  const candidates = useCandidates(photos);

  const recognizedRows = useMemo(
    () => buildRecognizedRows({ savedItems: bin.items, candidates, locale }),
    [bin.items, candidates, locale],
  );
  const rows = useMemo(
    () => applyReviewEdits(recognizedRows, edits, locale),
    [recognizedRows, edits, locale],
  );

  const getRow = (key) => rows.find((row) => row.key === key);
  const updateEdits = (getEdits) => draftStore.updateEdits(bin.id, getEdits);

  return useItemEditor({
    rows,
    addRow: (row) =>
      updateEdits((current) => recordTypedRow(current, row, { recognizedRows, locale })),
    updateRow: (key, fields) =>
      updateEdits((current) => recordRowChange(current, getRow(key), fields)),
    removeRow: (key) => updateEdits((current) => recordRowDeletion(current, getRow(key))),
  });
}
