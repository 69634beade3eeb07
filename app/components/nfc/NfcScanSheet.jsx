import NfcSessionSheet from './NfcSessionSheet';
import { useNfcSession } from './useNfcSession';
import { useServices } from '../../context/ServicesContext';
import { useTranslation } from '../../context/TranslationContext';
import { createError } from '../../utils/errors/createError';
import { parseBinLink } from '../../utils/links/binLinks';

/** Resolves to the bin link on the scanned tag. */
export default function NfcScanSheet({ onClose }) {
  const { nfc } = useServices();
  const { t } = useTranslation();

  async function readBinLink(options) {
    const url = await nfc.readUrl(options);
    if (!parseBinLink(url)) throw createError('TAG_FOREIGN', 'The tag holds no bin link');
    return url;
  }

  const session = useNfcSession({
    startSession: readBinLink,
    onSuccess: onClose,
    onCancel: onClose,
  });

  return (
    <NfcSessionSheet
      title={t('nfc.scan.title')}
      waitingMessage={t('nfc.scan.waitingMessage')}
      session={session}
      onDismiss={onClose}
    />
  );
}
