import { File, Paths } from 'expo-file-system';
import * as Print from 'expo-print';

import { createError } from '../utils/errors/createError';

const POINTS_PER_MM = 72 / 25.4;

/** iOS rejects with this code when the user closes the print dialog. Android resolves at once. */
const CANCELLED_CODE = 'ERR_PRINT_INCOMPLETE';

/**
 * @typedef {object} Printer
 * @property {(job: {html: string, widthMm: number, heightMm: number, fileName: string}) =>
 *   Promise<string>} createPdf Renders `html` without margins, and resolves to the URI of a cache
 *   file named `fileName`. Rejects with PDF_FAILED.
 * @property {(uri: string) => Promise<void>} printPdf Opens the system's print dialog, and also
 *   resolves when the user cancels. Rejects with PRINT_FAILED.
 */

async function createPdf({ html, widthMm, heightMm, fileName }) {
  try {
    const { uri } = await Print.printToFileAsync({
      html,
      // Both platforms default to Letter with no margins, and Android accepts only whole points.
      width: Math.round(widthMm * POINTS_PER_MM),
      height: Math.round(heightMm * POINTS_PER_MM),
      // Android's web view otherwise applies the system's text size.
      textZoom: 100,
    });
    const namedFile = new File(Paths.cache, fileName);
    await new File(uri).move(namedFile, { overwrite: true });
    return namedFile.uri;
  } catch (cause) {
    throw createError('PDF_FAILED', `Rendering ${fileName} failed: ${cause.message}`, { cause });
  }
}

async function printPdf(uri) {
  try {
    await Print.printAsync({ uri });
  } catch (cause) {
    if (cause.code === CANCELLED_CODE) return;
    throw createError('PRINT_FAILED', `Printing ${uri} failed: ${cause.message}`, { cause });
  }
}

/** @returns {Printer} */
export function createPrinter() {
  return { createPdf, printPdf };
}
