const { expect, openPreview, setPreviewOption, test } = require('./previewTest');

const pressButton = (page, name) =>
  page
    .getByRole('button', { name, exact: typeof name === 'string' })
    .last()
    .click();

async function openShelves(page) {
  await openPreview(page, { scenario: 'sample' });
  await page.getByRole('tab', { name: 'Shelves' }).click();
  await page.getByRole('button', { name: /^Top shelf/ }).waitFor();
}

async function openLabels(page) {
  await openShelves(page);
  await pressButton(page, 'Print labels');
}

test('counts the page that a swipe brings into the preview', async ({ page }) => {
  await openLabels(page);
  await page.getByRole('img', { name: /^Page 1/ }).hover();
  await page.mouse.wheel(390, 0);
  await expect(page.getByText('Page 2 of 2')).toBeVisible();
});

test('keeps the previewed page when the window widens', async ({ page }) => {
  await openLabels(page);
  await pressButton(page, 'Next page');
  await page.setViewportSize({ width: 1180, height: 820 });
  await expect(page.getByText('Print options')).toBeVisible();
  await expect(page.getByRole('img', { name: /^Page 2/ })).toBeInViewport({ ratio: 0.9 });
});

test('opens a bin from its tag after the app restarts', async ({ page }) => {
  await openShelves(page);
  await pressButton(page, /^Top shelf/);
  await pressButton(page, /B003/);
  await pressButton(page, 'Bin options');
  await pressButton(page, 'Write NFC tag');
  await expect(page.getByText('Hold your phone near the tag')).toBeVisible();
  await setPreviewOption(page, 'tapTag');
  await pressButton(page, 'Done');

  await openShelves(page);
  await setPreviewOption(page, 'tapTag');

  await expect(page.getByRole('button', { name: 'Bin options' })).toBeVisible();
  await expect(page.getByRole('heading', { name: 'B003' })).toBeVisible();
});
