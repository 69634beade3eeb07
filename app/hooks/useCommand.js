import { useCallback } from 'react';

import PurchaseSheet from '../components/purchase/PurchaseSheet';
import ConfirmSheet from '../components/sheets/ConfirmSheet';
import { useInventoryStore } from '../context/InventoryContext';
import { useOpenSheet } from '../context/SheetContext';
import { useToast } from '../context/ToastContext';
import { useTranslation } from '../context/TranslationContext';
import { restoreRecords } from '../store/commands/deleteCommands';

/**
 * Returns `runCommand(command, input)`, which resolves to `{ isSaved, result }` and never rejects.
 * It shows the message of a failure. At the free limit it offers the purchase, and for a target
 * that was deleted meanwhile it offers to restore it; after either, the command runs again.
 */
export function useCommand() {
  const store = useInventoryStore();
  const openSheet = useOpenSheet();
  const { showError } = useToast();
  const { t } = useTranslation();

  return useCallback(
    (command, input) => {
      async function offerRestore(recordId) {
        const isConfirmed = await openSheet(ConfirmSheet, {
          title: t('restorePrompt.title'),
          message: t('restorePrompt.message'),
          confirmLabel: t('restorePrompt.confirm'),
        });
        if (!isConfirmed) return false;
        const restoreInput = { ids: [recordId], fallbackName: t('common.restoredName') };
        return (await runWithRecovery(restoreRecords, restoreInput)).isSaved;
      }

      /** Resolves to whether the cause of `error` is gone. */
      async function recoverFromError(error) {
        if (error.code === 'FREE_LIMIT') return openSheet(PurchaseSheet);
        if (error.code === 'REMOVED') return offerRestore(error.recordId);
        showError(error);
        return false;
      }

      async function runWithRecovery(currentCommand, currentInput) {
        try {
          return { isSaved: true, result: await store.run(currentCommand, currentInput) };
        } catch (error) {
          if (await recoverFromError(error)) return runWithRecovery(currentCommand, currentInput);
          return { isSaved: false, result: undefined };
        }
      }

      return runWithRecovery(command, input);
    },
    [store, openSheet, showError, t],
  );
}
