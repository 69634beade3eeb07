const { defineScene } = require('./defineScene');

const SAMPLE = { scenario: 'sample' };

async function openBin({ openTab, pressNamed, page }, shelfName, code) {
  await openTab('Shelves');
  await pressNamed(new RegExp(`^${shelfName}`));
  await page
    .getByRole('button', { name: new RegExp(`^${code}`) })
    .last()
    .click();
}

async function openCapture(scene) {
  await openBin(scene, 'Floor', 'B012');
  await scene.press('bin.addPhotos');
}

async function openCaptureForNewBin(scene) {
  await scene.openTab('Shelves');
  await scene.pressNamed(/^Floor/);
  await scene.press('shelf.newBin');
  await scene.press('bin.addPhotos');
}

async function takePhotos({ page, press, t }, photoCount) {
  for (let position = 1; position <= photoCount; position += 1) {
    await press('capture.takePhoto');
    await page
      .getByRole('button', { name: t('capture.removePhotoNumber', { position }) })
      .waitFor();
  }
}

async function openReview(scene, photoCount) {
  await openCaptureForNewBin(scene);
  await takePhotos(scene, photoCount);
  await scene.press('common.done');
}

async function openReadLabel(scene) {
  await openBin(scene, 'Floor', 'B012');
  await scene.press('bin.menu');
  await scene.pressNamed(new RegExp(scene.t('bin.useExistingLabel')));
}

const waitForText = ({ page, t }, key, params) => page.getByText(t(key, params)).first().waitFor();

defineScene('capture: photos to a saved bin', SAMPLE, async (scene) => {
  const { capture, press, page, t } = scene;
  await openCaptureForNewBin(scene);
  await capture('capture-start');
  await takePhotos(scene, 2);
  await page.locator('[aria-busy="true"]').last().waitFor({ state: 'detached' });
  await capture('capture-two-photos');
  await press('capture.removePhotoNumber', { position: 2 });
  await capture('capture-remove-photo');
  await press('capture.keepPhoto');
  await press('common.done');
  await waitForText(scene, 'review.foundIn', { count: 2 });
  await capture('review');
  await press('photos.enlarge', { position: 2, total: 2 });
  await capture('review-enlarged-photo');
  await press('common.close');
  await press('common.cancel');
  await capture('review-cancel');
  await press('discardPrompt.cancel');
  await page.getByRole('button', { name: t('review.saveItems', { count: 5 }) }).click();
  await capture('review-next-bin');
});

defineScene('capture: a draft to resume', { ...SAMPLE, recognition: 'slow' }, async (scene) => {
  const { capture, press, pressNamed, t } = scene;
  await openCapture(scene);
  await takePhotos(scene, 6);
  await capture('capture-six-photos');
  await press('common.close');
  await capture('capture-close');
  await pressNamed(new RegExp(t('capture.keepDraft')));
  await capture('capture-draft-banner');
  await press('draft.resume');
  await capture('review-progress');
});

for (const [recognition, code] of Object.entries({
  unsupported: 'RECOGNITION_UNSUPPORTED',
  downloading: 'RECOGNITION_DOWNLOADING',
  secondFails: 'RECOGNITION_REFUSED',
  nothing: 'NOTHING_FOUND',
})) {
  defineScene(`capture: recognition ${recognition}`, { ...SAMPLE, recognition }, async (scene) => {
    await openReview(scene, 3);
    await waitForText(scene, `recognition.${code}.title`);
    await scene.page.getByRole('progressbar').last().waitFor({ state: 'detached' });
    await scene.capture(`review-${recognition}`);
  });
}

defineScene(
  'capture: without a camera',
  { ...SAMPLE, stillCamera: 'unavailable' },
  async (scene) => {
    await openCapture(scene);
    await scene.capture('capture-unavailable');
    await scene.setOption('camera', 'denied');
    await scene.capture('capture-denied');
  },
);

defineScene('capture: the longest texts', { scenario: 'longest' }, async (scene) => {
  await openBin(scene, 'Metal rack', 'B1000');
  await scene.press('bin.addPhotos');
  await takePhotos(scene, 1);
  await scene.capture('capture-longest');
  await scene.press('common.done');
  await waitForText(scene, 'review.foundIn', { count: 1 });
  await scene.capture('review-longest');
});

defineScene('capture: pager and viewer', SAMPLE, async (scene) => {
  const { capture, press, pressNamed, t } = scene;
  await openBin(scene, 'Top shelf', 'B003');
  await capture('photos-pager');
  await press('photos.enlarge', { position: 1, total: 3 });
  await pressNamed(t('photos.show', { position: 2, total: 3 }), 'radio');
  await capture('photos-viewer');
  await press('photos.delete');
  await capture('photos-deleted');
});

defineScene('capture: an existing label', SAMPLE, async (scene) => {
  await openReadLabel(scene);
  await scene.capture('read-label');
  for (const labelText of ['WINTER', 'XMAS', '7', 'unreadable']) {
    await scene.setOption('labelText', labelText);
    await scene.press('capture.takePhoto');
    await waitForText(scene, 'readLabel.retake');
    await scene.capture(`read-label-${labelText.toLowerCase()}`);
    await scene.press('readLabel.retake');
    await scene.page.getByRole('dialog').waitFor({ state: 'detached' });
  }
});
