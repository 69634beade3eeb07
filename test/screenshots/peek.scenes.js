const { defineScene } = require('./defineScene');

const getCaption = (page, label) => page.getByTestId(`caption-${label}`).first();

/** Turns the wheel over the camera. A negative `deltaY` walks closer. */
async function zoomCamera(page, deltaY, { x, y } = { x: 20, y: 150 }) {
  await page.mouse.move(x, y);
  await page.mouse.wheel(0, deltaY);
}

async function panCamera(page, deltaX) {
  await page.mouse.move(300, 200);
  await page.mouse.down();
  await page.mouse.move(300 + deltaX, 200, { steps: 12 });
  await page.mouse.up();
}

async function searchFor({ page, openTab }, query) {
  await openTab('Find');
  await page.getByRole('searchbox').or(page.getByRole('textbox')).fill(query);
}

defineScene('peek first run', { camera: 'ask' }, async ({ press, capture }) => {
  await capture('peek-first-run');
  await press('common.continue');
  await capture('peek-no-bins');
});

defineScene('peek without a camera', { scenario: 'sample', camera: 'denied' }, async (scene) => {
  await scene.capture('peek-denied');
  await scene.setOption('peek', 'noCamera');
  await scene.setOption('camera', 'granted');
  await scene.capture('peek-no-camera');
});

defineScene('peek captions', { scenario: 'sample' }, async ({ page, setOption, capture }) => {
  await getCaption(page, 'B014').waitFor();
  await capture('peek');
  await getCaption(page, 'XMAS').click({ force: true });
  await capture('peek-shared-alias');
  await page.getByRole('dialog').getByRole('button').first().click();
  await setOption('peek', 'nothingInView');
  await getCaption(page, 'B014').waitFor({ state: 'detached' });
  await capture('peek-no-label');
});

defineScene('peek crowded', { scenario: 'large' }, async ({ page, capture }) => {
  await getCaption(page, 'B002').waitFor();
  await zoomCamera(page, 270);
  await capture('peek-crowded');
  await zoomCamera(page, 400);
  await capture('peek-far');
});

defineScene('peek guided', { scenario: 'sample' }, async (scene) => {
  const { page, press, capture } = scene;
  await searchFor(scene, 'extension');
  await press('common.guideMe');
  await page.getByTestId('outline-B014').waitFor();
  await capture('peek-guided');
  await panCamera(page, -290);
  await zoomCamera(page, -300);
  await capture('peek-guided-searching');
});

defineScene('peek guided to several bins', { scenario: 'sample' }, async (scene) => {
  const { page, t, press, capture } = scene;
  await searchFor(scene, 'light');
  await press('find.guideToAll');
  await page.getByTestId('outline-B014').waitFor();
  await capture('peek-guided-several');
  await page.getByText(t('peek.guide.query', { query: 'light', count: 3 })).click();
  await capture('peek-guided-list');
});

defineScene('peek longest', { scenario: 'longest' }, async (scene) => {
  const { page, press, capture } = scene;
  await getCaption(page, 'B1001').waitFor();
  await capture('peek-longest');
  await searchFor(scene, 'winter');
  await press('common.guideMe');
  await capture('peek-longest-guided');
});
