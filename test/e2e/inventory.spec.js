const { expect, openPreview, test } = require('./previewTest');

const pressButton = (page, name) => page.getByRole('button', { name, exact: true }).click();

async function openEditor(page) {
  await openPreview(page, { scenario: 'free' });
  await page.getByRole('tab', { name: 'Shelves' }).click();
  await pressButton(page, /^Top shelf/);
  await pressButton(page, /^B003/);
  await pressButton(page, 'Edit items');
}

test('keeps the focus in the name field through ten presses of Return', async ({ page }) => {
  await openEditor(page);
  await page.getByLabel('Add an item').click();
  for (let number = 1; number <= 10; number += 1) {
    await page.keyboard.type(`Peg ${number}`);
    await page.keyboard.press('Enter');
  }
  await expect(page.getByLabel('Add an item')).toBeFocused();
  await expect(page.getByRole('button', { name: 'Edit Peg 10' })).toBeInViewport();
});

test('makes one bin on a double click', async ({ page }) => {
  await openPreview(page, { scenario: 'free' });
  await page.getByRole('tab', { name: 'Shelves' }).click();
  await pressButton(page, /^Top shelf/);
  await page.getByRole('button', { name: 'New bin' }).dblclick();
  await pressButton(page, 'Close');
  await expect(page.getByRole('button', { name: /^B0\d\d/ })).toHaveCount(4);
});

test('reorders shelves by dragging', async ({ page }) => {
  await openPreview(page, { scenario: 'sample' });
  await page.getByRole('tab', { name: 'Shelves' }).click();
  await pressButton(page, 'Reorder');

  // The list ignores a drag until it has measured its rows, and nothing signals that moment.
  await expect(async () => {
    await page.getByTestId('drag-Floor').hover();
    const target = await page.getByTestId('drag-Top shelf').boundingBox();
    await page.mouse.down();
    await page.mouse.move(target.x + target.width / 2, target.y, { steps: 40 });
    await page.mouse.up();
    await expect(page.getByRole('button', { name: 'Move Floor up' })).toBeDisabled({
      timeout: 2000,
    });
  }).toPass({ timeout: 30000 });
});

test('scrolls a long shelf to its new bin', async ({ page }) => {
  await openPreview(page, { scenario: 'sample' });
  await page.setViewportSize({ width: 390, height: 480 });
  await page.getByRole('tab', { name: 'Shelves' }).click();
  await pressButton(page, /^Top shelf/);
  await pressButton(page, 'New bin');
  await pressButton(page, 'Type items');
  await pressButton(page, 'Save');
  await expect(page.getByRole('button', { name: /^B015/ })).toBeInViewport({ ratio: 0.9 });
});
