const { expect, openPreview, test } = require('./previewTest');

const getButton = (page, name) => page.getByRole('button', { name, exact: true });

async function takeTwoPhotos(page) {
  for (const position of [1, 2]) {
    await getButton(page, 'Take photo').click();
    await getButton(page, `Remove photo ${position}`).waitFor();
  }
}

async function openPhotographedBin(page) {
  await page.getByRole('tab', { name: 'Shelves' }).click();
  await getButton(page, /^Top shelf/).click();
  await getButton(page, /^B003/).click();
}

test('goes from a fresh install through two photos to the bin’s caption in Peek', async ({
  page,
}) => {
  await openPreview(page, { camera: 'granted' });
  await getButton(page, 'Photograph a bin').click();
  await getButton(page, 'New bin').click();
  await page.getByLabel('Shelf name').fill('Top shelf');
  await page.getByLabel('Location', { exact: true }).fill('Garage');
  await page.keyboard.press('Enter');
  await getButton(page, 'Continue').click();

  await takeTwoPhotos(page);
  await getButton(page, 'Done').click();
  await expect(getButton(page, 'Edit Snow boots')).toContainText('Seen in 2 photos');
  await getButton(page, 'Save 5 items').click();
  await getButton(page, 'Done').click();

  await expect(getButton(page, /^B001\. Snow boots, Gloves, Ski goggles/)).toContainText('+2');
});

test('offers a draft’s photos again after a reload', async ({ page }) => {
  await openPreview(page, { scenario: 'free', camera: 'granted' });
  await openPhotographedBin(page);
  await getButton(page, 'Add photos').click();
  await takeTwoPhotos(page);

  await page.reload();
  await openPhotographedBin(page);

  await expect(page.getByText('2 photos aren’t saved yet')).toBeVisible();
});

test('counts along as the pager scrolls', async ({ page }) => {
  await openPreview(page, { scenario: 'free' });
  await openPhotographedBin(page);

  await getButton(page, 'Enlarge photo 1 of 3').hover();
  await page.mouse.wheel(390, 0);

  await expect(page.getByText('2 of 3')).toBeVisible();
});

test('zooms into a photo on a double tap', async ({ page }) => {
  await openPreview(page, { scenario: 'free' });
  await openPhotographedBin(page);
  await getButton(page, 'Enlarge photo 1 of 3').click();
  const photo = page.getByTestId('child-0').locator('img');
  await expect(photo).toBeVisible();

  await page.mouse.dblclick(195, 420, { delay: 40 });

  await expect.poll(async () => (await photo.boundingBox()).width).toBeGreaterThan(1000);
});
