import { useNavigation } from '@react-navigation/native';

import { useAliasPrompt } from './useAliasPrompt';
import { useBinActions } from './useBinActions';
import { useNfcWriter } from './useNfcWriter';
import MenuSheet from '../components/sheets/MenuSheet';
import { useOpenSheet } from '../context/SheetContext';
import { useTranslation } from '../context/TranslationContext';
import { getBinLabel } from '../utils/bins/getBinLabel';

/** Returns the function that opens Bin Detail's menu. */
export function useBinMenu({ bin, onSelectItems, onDeleted }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const openSheet = useOpenSheet();
  const promptForAlias = useAliasPrompt();
  const nfcWriter = useNfcWriter();
  const { deleteBins } = useBinActions();

  async function deleteBin() {
    if (await deleteBins([bin])) onDeleted?.();
  }

  const actions = [
    { icon: 'create-outline', title: t('bin.typeLabel'), onPress: () => promptForAlias(bin) },
    {
      icon: 'scan-outline',
      title: t('bin.useExistingLabel'),
      subtitle: t('bin.useExistingLabelHint'),
      onPress: () => navigation.navigate('ReadLabel', { binId: bin.id }),
    },
    nfcWriter.isSupported && {
      icon: 'radio-outline',
      title: t('bin.writeTag'),
      onPress: () => nfcWriter.writeTag(bin),
    },
    bin.itemCount > 0 && {
      icon: 'checkmark-circle-outline',
      title: t('bin.selectItems'),
      onPress: onSelectItems,
    },
    { icon: 'trash-outline', title: t('bin.delete'), isDanger: true, onPress: deleteBin },
  ];

  return () => openSheet(MenuSheet, { title: getBinLabel(bin), actions });
}
