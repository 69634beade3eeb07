const { expect, openPreview, test } = require('./previewTest');

test('the search bar on Peek opens Find ready for typing', async ({ page }) => {
  await openPreview(page, { scenario: 'sample', camera: 'granted' });
  await page.getByRole('button', { name: 'Find an item' }).click();
  await expect(page.getByRole('textbox', { name: 'Find an item' })).toBeFocused();

  await page.keyboard.type('extension');
  await expect(page.getByRole('heading', { name: '1 item in 1 bin' })).toBeVisible();
});
