import { useState } from 'react';

import NfcSessionSheet from './NfcSessionSheet';
import { useNfcSession } from './useNfcSession';
import { useServices } from '../../context/ServicesContext';
import { useToast } from '../../context/ToastContext';
import { useTranslation } from '../../context/TranslationContext';
import { useCommand } from '../../hooks/useCommand';
import { setBinTag } from '../../store/commands/binCommands';
import { buildTagLink } from '../../utils/links/binLinks';
import BinChip from '../bins/BinChip';

/** Writes the link of `bin` to a tag, and records it as the bin's `tagId`. */
export default function NfcWriteSheet({ bin, onClose }) {
  const { nfc, linking } = useServices();
  const { showToast } = useToast();
  const { t } = useTranslation();
  const runCommand = useCommand();
  const [isWritten, setIsWritten] = useState(false);
  const url = buildTagLink(bin.id, linking.linkHost);

  function cancelWrite() {
    showToast({ message: t('nfc.write.cancelled') });
    onClose();
  }

  const session = useNfcSession({
    startSession: (options) => nfc.writeUrl(url, options),
    onSuccess() {
      setIsWritten(true);
      runCommand(setBinTag, { binId: bin.id, tagId: url });
    },
    onCancel: cancelWrite,
  });

  const success = { title: t('nfc.write.successTitle'), message: t('nfc.write.successMessage') };
  const isWaiting = !isWritten && !session.error;
  return (
    <NfcSessionSheet
      title={t('nfc.write.title')}
      waitingMessage={t('nfc.write.waitingMessage')}
      session={session}
      success={isWritten ? success : null}
      onDismiss={isWaiting ? cancelWrite : onClose}
    >
      <BinChip bin={bin} hasCode />
    </NfcSessionSheet>
  );
}
