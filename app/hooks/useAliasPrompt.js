import { useCommand } from './useCommand';
import TextInputSheet from '../components/sheets/TextInputSheet';
import { useInventoryStore } from '../context/InventoryContext';
import { useOpenSheet } from '../context/SheetContext';
import { useTranslation } from '../context/TranslationContext';
import { setBinAlias } from '../store/commands/binCommands';
import { aliasSchema } from '../store/schemas';
import { selectBinsWithAlias } from '../store/selectors';

/** Returns `promptForAlias(bin)`, which asks for the handwritten label and saves it. */
export function useAliasPrompt() {
  const { t } = useTranslation();
  const store = useInventoryStore();
  const openSheet = useOpenSheet();
  const runCommand = useCommand();

  function getAliasHint(bin, text) {
    const alias = aliasSchema.cast(text);
    const [otherBin] = selectBinsWithAlias(store.getSnapshot(), alias, bin.id);
    if (otherBin) return t('alias.shared', { code: otherBin.code });
    return alias?.length === 1 ? t('alias.singleCharacter') : t('alias.hint');
  }

  return (bin) =>
    openSheet(TextInputSheet, {
      title: t('alias.title'),
      label: t('alias.field'),
      schema: aliasSchema,
      initialValue: bin.labelAlias ?? '',
      inputProps: {
        autoCapitalize: 'characters',
        autoCorrect: false,
        placeholder: t('alias.placeholder'),
      },
      getHint: (text) => getAliasHint(bin, text),
      onSave: (labelAlias) => runCommand(setBinAlias, { binId: bin.id, labelAlias }),
    });
}
