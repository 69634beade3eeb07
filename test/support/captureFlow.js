import { openBin } from './navigateApp';
import { getBinByCode, readStoredSnapshot } from './openTestStore';
import { pressControl, renderApp } from './renderApp';

const BIN_CODE = 'B001';

/** Opens Bin Detail of the first bin from a fresh launch. */
export function openBinDetail() {
  return openBin('Top shelf', BIN_CODE);
}

/** Starts the app with `bins` on one shelf, on Bin Detail of the first. */
export async function renderBinDetail({ bins = [{}], ...options } = {}) {
  const rendered = await renderApp({ locations: { Garage: { 'Top shelf': bins } }, ...options });
  await openBinDetail();
  return rendered;
}

export async function renderCapture(options) {
  const rendered = await renderBinDetail(options);
  await pressControl('Add photos');
  return rendered;
}

/** Takes one photo per outcome: the items that it shows, or the code that recognition fails with. */
export async function takePhotos({ recognizer }, outcomes) {
  for (const outcome of outcomes) {
    if (Array.isArray(outcome)) recognizer.queueItems(outcome);
    else recognizer.queueFailure(outcome);
    await pressControl('Take photo');
  }
}

export async function renderReview({ outcomes, ...options }) {
  const rendered = await renderCapture(options);
  await takePhotos(rendered.services, outcomes);
  await pressControl('Done');
  return rendered;
}

/** Returns the first bin as a restarted app would read it. */
export async function readStoredBin(services) {
  return getBinByCode(await readStoredSnapshot(services), BIN_CODE);
}
