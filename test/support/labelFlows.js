import { act } from '@testing-library/react-native';

import { flushTasks, pressControl } from './renderApp';
import { buildBinLink } from '../../app/utils/links/binLinks';

/** Delivers `url` to the running app, as the system does after a tag tap or a QR scan. */
export async function receiveLink({ linking }, url) {
  act(() => linking.emitUrl(url));
  await flushTasks();
}

export async function openWriteSheet(services, bin) {
  await receiveLink(services, buildBinLink(bin.id));
  await pressControl('Bin options');
  await pressControl('Write NFC tag');
}

export async function presentTag({ nfc }, tag) {
  nfc.presentTag(tag);
  await flushTasks();
}

/** Returns the texts on each page of a label document. */
export function listPageTexts(html) {
  return html
    .split('<section>')
    .slice(1)
    .map((page) => Array.from(page.matchAll(/<text[^>]*>(.*?)<\/text>/g), (match) => match[1]));
}
