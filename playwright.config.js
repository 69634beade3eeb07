const { defineConfig } = require('@playwright/test');
const which = require('which');

const PORT = Number(process.env.PREVIEW_PORT ?? 8091);
const BROWSER_COMMANDS = ['chromium', 'chromium-browser', 'google-chrome'];

function findChromium() {
  const path =
    process.env.CHROMIUM_PATH ??
    BROWSER_COMMANDS.map((command) => which.sync(command, { nothrow: true })).find(Boolean);
  if (!path)
    throw new Error(`None of ${BROWSER_COMMANDS.join(', ')} is on PATH; set CHROMIUM_PATH`);
  return path;
}

module.exports = defineConfig({
  testDir: 'test/e2e',
  testMatch: '*.spec.js',
  // The first page load waits for Metro to bundle the app.
  timeout: 240000,
  expect: { timeout: 20000 },
  workers: 2,
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  use: {
    baseURL: `http://localhost:${PORT}`,
    viewport: { width: 390, height: 844 },
    locale: 'en-US',
    actionTimeout: 30000,
    launchOptions: { executablePath: findChromium() },
  },
  webServer: {
    command: `npm run dev -- --port ${PORT}`,
    cwd: __dirname,
    env: { BROWSER: 'none', EXPO_UNSTABLE_HEADLESS: '1' },
    port: PORT,
    reuseExistingServer: Boolean(process.env.PREVIEW_PORT),
    timeout: 120000,
  },
});
