import { useCommand } from './useCommand';
import { useToast } from '../context/ToastContext';
import { useTranslation } from '../context/TranslationContext';
import { deleteRecords, restoreRecords } from '../store/commands/deleteCommands';

/** Deletes and moves that end with an Undo toast. Each resolves to whether it was saved. */
export function useUndoableActions() {
  const runCommand = useCommand();
  const { showToast } = useToast();
  const { t } = useTranslation();

  function offerUndo(message, inverseCommand, inverseInput) {
    const onPress = () => runCommand(inverseCommand, inverseInput);
    showToast({ message, action: { label: t('common.undo'), onPress } });
  }

  function offerUndoDelete(ids, message) {
    offerUndo(message, restoreRecords, { ids, fallbackName: t('common.restoredName') });
  }

  async function deleteWithUndo(ids, message) {
    const { isSaved } = await runCommand(deleteRecords, { ids });
    if (isSaved) offerUndoDelete(ids, message);
    return isSaved;
  }

  /** `command` is one of store/commands/moveCommands.js. */
  async function moveWithUndo(command, { ids, parentId, message }) {
    const { isSaved, result } = await runCommand(command, {
      moves: ids.map((id) => ({ id, parentId })),
    });
    if (isSaved) offerUndo(message, command, result);
    return isSaved;
  }

  return { deleteWithUndo, moveWithUndo, offerUndoDelete };
}
