import { useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';

import { useCommand } from './useCommand';
import ConfirmSheet from '../components/sheets/ConfirmSheet';
import MessageSheet from '../components/sheets/MessageSheet';
import { useInventoryStore } from '../context/InventoryContext';
import { useOpenSheet } from '../context/SheetContext';
import { useTranslation } from '../context/TranslationContext';
import { restoreRecords } from '../store/commands/deleteCommands';
import { getBinLinkStatus } from '../store/getBinLinkStatus';
import { parseBinLink } from '../utils/links/binLinks';

/**
 * Returns `openBinLink(url)`, the one handler for QR codes, NFC tags and system search. It opens
 * the bin or says why it cannot, and ignores a URL that is not a bin link. It never rejects.
 */
export function useOpenBinLink() {
  const navigation = useNavigation();
  const store = useInventoryStore();
  const openSheet = useOpenSheet();
  const runCommand = useCommand();
  const { t } = useTranslation();

  return useCallback(
    async (url) => {
      const link = parseBinLink(url);
      if (!link) return;
      const { binId } = link;

      // Unlike showBin, this closes no screen, so an open editor keeps its unsaved text.
      const openBin = () => navigation.navigate('Bin', { binId });

      async function offerRestore() {
        const isConfirmed = await openSheet(ConfirmSheet, {
          title: t('bin.removed'),
          message: t('binLinks.restorable.message'),
          confirmLabel: t('binLinks.restorable.confirm'),
        });
        if (!isConfirmed) return;
        const input = { ids: [binId], fallbackName: t('common.restoredName') };
        if ((await runCommand(restoreRecords, input)).isSaved) openBin();
      }

      const status = getBinLinkStatus(store, binId);
      if (status === 'available') {
        openBin();
      } else if (status === 'restorable') {
        await offerRestore();
      } else {
        await openSheet(MessageSheet, {
          title: t(`binLinks.${status}.title`),
          message: t(`binLinks.${status}.message`),
        });
      }
    },
    [navigation, store, openSheet, runCommand, t],
  );
}
