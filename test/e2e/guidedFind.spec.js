const { expect, openPreview, test } = require('./previewTest');

const pressButton = (page, name) => page.getByRole('button', { name, exact: true }).last().click();
const openTab = (page, name) => page.getByRole('tab', { name }).click();

async function addBin(page, itemNames) {
  await pressButton(page, 'New bin');
  await pressButton(page, 'Type items');
  for (const name of itemNames) {
    await page.getByLabel('Add an item').fill(name);
    await page.keyboard.press('Enter');
  }
  await pressButton(page, 'Save');
  await expect(page.getByLabel('Add an item')).toHaveCount(0);
}

async function guideTo(page, query) {
  await pressButton(page, 'Find an item');
  await page.getByPlaceholder('Find an item').fill(query);
  await pressButton(page, 'Guide me');
}

test('goes from a fresh install to a guided find, and keeps the data after a reload', async ({
  page,
}) => {
  await openPreview(page);
  await pressButton(page, 'Continue');
  await pressButton(page, 'Set up a bin');
  await page.getByLabel('Shelf name').fill('Top shelf');
  await page.getByLabel('Location', { exact: true }).fill('Garage');
  await pressButton(page, 'Create shelf');
  await addBin(page, ['Snow boots', 'Gloves']);
  await addBin(page, ['Hammer', 'Extension cord']);
  await pressButton(page, 'Back');
  await openTab(page, 'Peek');

  await guideTo(page, 'extension');

  await expect(page.getByTestId('outline-B002')).toHaveCSS('opacity', '1');
  await expect(page.getByTestId('caption-B001')).toHaveCSS('opacity', '0.4');
  await expect(
    page.getByRole('button', { name: /^Extension cord.*Top shelf · Garage/ }),
  ).toBeVisible();

  await page.reload();

  await expect(page.getByRole('button', { name: 'B001. Snow boots, Gloves' })).toBeVisible();
  await expect(page.getByRole('button', { name: 'B002. Hammer, Extension cord' })).toBeVisible();
});

test('outlines a bin on the next rack once the camera pans to it', async ({ page }) => {
  await openPreview(page, { scenario: 'sample', camera: 'granted' });
  await guideTo(page, 'snorkel');
  await expect(page.getByText('Looking for B010')).toBeVisible();

  await page.mouse.move(360, 400);
  await page.mouse.down();
  await page.mouse.move(20, 400, { steps: 30 });
  await page.mouse.up();

  await expect(page.getByTestId('outline-B010')).toBeInViewport({ ratio: 1 });
});
