const { chooseFile, receiveFile } = require('./fileDialogs');
const { expect, openPreview, test } = require('./previewTest');

const pressButton = (page, name) => page.getByRole('button', { name }).last().click();

async function openBackupScreen(page, settings) {
  await openPreview(page, settings);
  await page.getByRole('tab', { name: 'Settings' }).click();
  await pressButton(page, /Back up and import/);
}

const exportCsv = (page) => receiveFile(page, () => pressButton(page, /Export as CSV/));

test('a backup restores the sample garage on a fresh install', async ({ page }) => {
  await openBackupScreen(page, { scenario: 'sample' });
  const expectedCsv = await exportCsv(page);
  const backup = await receiveFile(page, () => pressButton(page, 'Back up now'));

  await openBackupScreen(page, { scenario: 'empty' });
  await chooseFile(page, () => pressButton(page, /Restore from a backup/), backup);
  await pressButton(page, /^Restore$/);

  await expect(page.getByText('Backup restored')).toBeVisible();
  expect(await exportCsv(page)).toEqual(expectedCsv);
});

test('an export imports on a fresh install', async ({ page }) => {
  await openBackupScreen(page, { scenario: 'free' });
  const expectedCsv = await exportCsv(page);

  await openBackupScreen(page, { scenario: 'empty' });
  await chooseFile(page, () => pressButton(page, /Import a CSV/), expectedCsv);
  await pressButton(page, /^Import$/);

  await expect(page.getByText(/^Imported \d+ items$/)).toBeVisible();
  expect(await exportCsv(page)).toEqual(expectedCsv);
});
