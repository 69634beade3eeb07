import NfcScanSheet from './NfcScanSheet';
import { useOpenSheet } from '../../context/SheetContext';
import { useTranslation } from '../../context/TranslationContext';
import { useIsNfcSupported } from '../../hooks/useIsNfcSupported';
import { useOpenBinLink } from '../../hooks/useOpenBinLink';
import IconButton from '../IconButton';

/** Reads a tag on request, since iOS stops reading tags by itself while the camera runs. */
export default function NfcScanButton() {
  const { t } = useTranslation();
  const openSheet = useOpenSheet();
  const openBinLink = useOpenBinLink();
  const isSupported = useIsNfcSupported();
  if (!isSupported) return null;

  async function scanTag() {
    const url = await openSheet(NfcScanSheet);
    if (url) await openBinLink(url);
  }

  return (
    <IconButton
      icon="radio-outline"
      variant="overlay"
      label={t('nfc.scan.title')}
      onPress={scanTag}
    />
  );
}
