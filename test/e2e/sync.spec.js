const { expect, openPreview, setPreviewOption, test } = require('./previewTest');

const SYNC_TIMEOUT_MS = 30000;

async function expectSyncState(page, label) {
  await page.getByRole('tab', { name: 'Shelves' }).click();
  const summary = page.getByRole('button', { name: `Sync: ${label}` });
  await expect(summary).toBeVisible({ timeout: SYNC_TIMEOUT_MS });
}

test('uploads the waiting changes when the network returns', async ({ page }) => {
  await openPreview(page, { scenario: 'free', network: 'offline' });
  await expectSyncState(page, 'Offline');
  await setPreviewOption(page, 'network', 'online');
  await expectSyncState(page, 'Up to date');
});

test("keeps a member's shared shelves across a restart", async ({ page }) => {
  await openPreview(page, { scenario: 'free', role: 'viewer' });
  await expectSyncState(page, 'Up to date');
  await page.reload();
  await expectSyncState(page, 'Up to date');
  await expect(page.getByRole('button', { name: /^Top shelf/ })).toHaveCount(1);
});
