import { useCallback } from 'react';

import ConfirmSheet from '../components/sheets/ConfirmSheet';
import { useOpenSheet } from '../context/SheetContext';
import { useTranslation } from '../context/TranslationContext';

/** Returns `confirmDiscard(overrides?)`, which resolves to true when the user drops their edits. */
export function useDiscardPrompt() {
  const openSheet = useOpenSheet();
  const { t } = useTranslation();

  return useCallback(
    (overrides) =>
      openSheet(ConfirmSheet, {
        title: t('discardPrompt.title'),
        message: t('discardPrompt.message'),
        confirmLabel: t('discardPrompt.confirm'),
        cancelLabel: t('discardPrompt.cancel'),
        isDestructive: true,
        ...overrides,
      }),
    [openSheet, t],
  );
}
