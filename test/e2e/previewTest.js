const { test: baseTest, expect } = require('@playwright/test');

/** Every test fails when the page logs an error or a warning. */
const test = baseTest.extend({
  page: async ({ page }, runTest) => {
    const problems = [];
    page.on('pageerror', (error) => problems.push(error.message));
    page.on('console', (message) => {
      if (['error', 'warning'].includes(message.type())) problems.push(message.text());
    });
    await runTest(page);
    expect(problems).toEqual([]);
  },
});

/** Opens the app without the panel. `settings` are the preview's URL parameters. */
async function openPreview(page, settings = {}) {
  await page.goto(`/?${new URLSearchParams({ ...settings, panel: 'hidden' })}`);
  await page
    .locator('[role=tablist], [role=heading], h1')
    .first()
    .waitFor({ state: 'attached', timeout: 180000 });
}

/** Changes a setting, or runs an action, as the preview's panel does. */
function setPreviewOption(page, name, value) {
  return page.evaluate((option) => window.postMessage({ previewOption: option }), { name, value });
}

module.exports = { test, expect, openPreview, setPreviewOption };
