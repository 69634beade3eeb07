import { useState } from 'react';

import { useServices } from '../context/ServicesContext';
import { useToast } from '../context/ToastContext';
import { useTranslation } from '../context/TranslationContext';
import { buildLabelSheetHtml } from '../utils/labels/buildLabelSheetHtml';
import { PAPERS } from '../utils/labels/papers';

const waitForNextFrame = () => new Promise((resolve) => requestAnimationFrame(resolve));

/** Returns "B001-B012", or "B003" for a single label. */
function formatCodeRange(labels) {
  return labels.length === 1 ? labels[0].code : `${labels[0].code}-${labels.at(-1).code}`;
}

/** Prints or exports `sheet`, as the same PDF. `pendingAction` is 'print', 'export' or null. */
export function useLabelOutput(sheet) {
  const { printer, shareSheet } = useServices();
  const { showError } = useToast();
  const { t } = useTranslation();
  const [pendingAction, setPendingAction] = useState(null);

  async function runAction(action, handlePdf) {
    setPendingAction(action);
    try {
      // Hundreds of QR codes block the thread, so the button's spinner is drawn first.
      await waitForNextFrame();
      const { width, height } = PAPERS[sheet.paperSize];
      const uri = await printer.createPdf({
        html: buildLabelSheetHtml(sheet),
        widthMm: width,
        heightMm: height,
        fileName: t('labelSheet.fileName', { codes: formatCodeRange(sheet.labels) }),
      });
      await handlePdf(uri);
    } catch (error) {
      showError(error);
    } finally {
      setPendingAction(null);
    }
  }

  return {
    pendingAction,
    printLabels: () => runAction('print', printer.printPdf),
    exportLabels: () =>
      runAction('export', (uri) => shareSheet.shareFile({ uri, mimeType: 'application/pdf' })),
  };
}
