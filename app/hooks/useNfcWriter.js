import { useCallback } from 'react';

import { useIsNfcSupported } from './useIsNfcSupported';
import NfcWriteSheet from '../components/nfc/NfcWriteSheet';
import { useOpenSheet } from '../context/SheetContext';

/** `writeTag(bin)` opens the sheet that writes the bin's link to a tag, and resolves on its close. */
export function useNfcWriter() {
  const openSheet = useOpenSheet();
  const isSupported = useIsNfcSupported();
  const writeTag = useCallback((bin) => openSheet(NfcWriteSheet, { bin }), [openSheet]);
  return { isSupported, writeTag };
}
